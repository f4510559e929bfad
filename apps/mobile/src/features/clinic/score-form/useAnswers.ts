import {
  blankItems,
  readTyped,
  resultOf,
  withAnswer,
  type Definition,
  type Item,
  type ReadAnswers,
  type Typed,
} from '@dermomap/core';
import { useCallback, useMemo, useRef } from 'react';

interface Focusable {
  focus(): void;
}

/** What the inputs of any instrument need, whether a patient is being scored or a definition tried. */
export interface Answers extends ReadAnswers {
  definition: Definition;
  typed: Typed;
  result: number | null;
  blank: Item[];
  answer(itemId: string, text: string): void;
  /** Changes several answers at once. */
  change(update: (typed: Typed) => Typed): void;
  /** A ref for an item's input or, given `FINISH`, for what ends the form. */
  focusRef(id: string): (target: Focusable | null) => void;
  focus(id: string): void;
  focusAfter(itemId: string): void;
}

export const FINISH = 'finish';

export function useAnswers(definition: Definition, typed: Typed, change: Answers['change']): Answers {
  const targets = useRef(new Map<string, Focusable | null>());
  const focusing = useMemo(() => {
    const order = [...definition.items.map(({ id }) => id), FINISH];
    const focus = (id: string): void => targets.current.get(id)?.focus();
    return {
      focus,
      focusRef: (id: string) => (target: Focusable | null) => void targets.current.set(id, target),
      focusAfter: (itemId: string) => focus(order[order.indexOf(itemId) + 1] ?? FINISH),
    };
  }, [definition]);
  const answer = useCallback(
    (id: string, text: string) => change((old) => withAnswer(definition, old, id, text)),
    [definition, change],
  );
  const reading = useMemo(() => readTyped(definition, typed), [definition, typed]);
  const { inputs } = reading;
  return {
    ...reading,
    ...focusing,
    ...{ definition, typed, answer, change },
    result: resultOf(definition, inputs),
    blank: blankItems(definition, inputs),
  };
}
