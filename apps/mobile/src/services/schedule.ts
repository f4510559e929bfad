/** Runs a task after a delay, and returns what cancels it. */
export type Schedule = (task: () => void, delayMs: number) => () => void;
