import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { budgetOf } from './budget';

test('jobs run in order, as many at once as fit, and one over the capacity runs alone', async () => {
  const spend = budgetOf(10);
  const running = new Set<string>();
  const seen: string[] = [];
  const job = (name: string, cost: number) =>
    spend(cost, async () => {
      seen.push([...running.add(name)].join(''));
      await setImmediate();
      running.delete(name);
    });
  await Promise.all([job('a', 5), job('b', 5), job('c', 50), job('d', 1)]);
  expect(seen).toEqual(['a', 'ab', 'c', 'd']);
});

test('a job that fails gives its share back', async () => {
  const spend = budgetOf(1);
  await expect(spend(1, () => Promise.reject(new Error('broken')))).rejects.toThrow('broken');
  expect(await spend(1, async () => 'ran')).toBe('ran');
});
