import { useCallback, useState } from 'react';

export interface Undoable<Value> {
  value: Value;
  change: (next: (value: Value) => Value) => void;
  undo: () => void;
  /** Whether there is anything to undo. */
  changed: boolean;
}

/** What is being marked on a photo, with every earlier state of it. */
export function useUndo<Value>(first: () => Value): Undoable<Value> {
  const [states, setStates] = useState((): [Value, ...Value[]] => [first()]);
  return {
    value: states[0],
    change: useCallback((next) => setStates((all) => [next(all[0]), ...all]), []),
    undo: useCallback(() => setStates(([now, before = now, ...rest]) => [before, ...rest]), []),
    changed: states.length > 1,
  };
}
