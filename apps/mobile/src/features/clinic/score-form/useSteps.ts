import { isTraceable, type TraceableItem } from '@dermomap/core';
import { useEffect, useState } from 'react';
import { STARTS_FOCUSED } from './keys';
import type { Answers } from './useAnswers';

export interface Steps {
  /** The view being scored. Undefined for an instrument that shows all its items at once. */
  item: TraceableItem | undefined;
  /** The next view without an answer. */
  nextBlank: string | undefined;
  /** The view after this one or, after the last, the first without an answer. */
  next: string | undefined;
  go(id: string, focus?: boolean): void;
}

/** An instrument whose every item is a number judged on one photo is scored a view at a time. */
export function useSteps({ definition, blank, focus }: Answers, onGo: () => void): Steps {
  const { items } = definition;
  const views = items.filter(isTraceable);
  const [place, setPlace] = useState({ id: (blank[0] ?? items[0])?.id, focus: STARTS_FOCUSED });

  useEffect(() => {
    if (place.id && place.focus) focus(place.id);
  }, [place, focus]);

  const index = items.findIndex(({ id }) => id === place.id);
  const others = [...items.slice(index + 1), ...items.slice(0, index)];
  const nextBlank = others.find((item) => blank.includes(item))?.id;
  return {
    item: views.length === items.length ? views[index] : undefined,
    nextBlank,
    next: items[index + 1]?.id ?? nextBlank,
    go(id, focused = false) {
      onGo();
      setPlace({ id, focus: focused });
    },
  };
}
