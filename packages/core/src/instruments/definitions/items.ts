import type { Item } from './schema';

/** A choice whose answers are worth the given points and are stored as 0, 1, 2 and so on. */
export function choice(group: string, id: string, label: string, points: Record<string, string>): Item {
  const options = Object.entries(points).map(([answer, worth], value) => ({
    value,
    label: answer,
    points: worth,
  }));
  return { kind: 'choice', group, id, label, options };
}
