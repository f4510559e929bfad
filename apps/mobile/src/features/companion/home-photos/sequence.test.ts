import { expect, test } from 'vitest';
import { advance, phaseOf, secondsLeft, startSequence, type Sequence, type SequenceEvent } from './sequence';

const seconds = (count: number): SequenceEvent[] => Array(count).fill({ type: 'second' });
const after = (sequence: Sequence, ...events: SequenceEvent[]) => events.reduce(advance, sequence);

test('time alone takes three shots of each of six views', () => {
  const shots: number[] = [];
  let sequence = startSequence(6, 'steady');
  while (phaseOf(sequence) !== 'done') {
    if (sequence.shooting) shots.push(sequence.at);
    sequence = advance(sequence, { type: sequence.shooting ? 'shot' : 'second' });
  }
  expect(shots).toEqual([0, 1, 2, 3, 4, 5].flatMap((view) => [view, view, view]));
});

test('the last three seconds before a shot are the countdown', () => {
  const phaseAfter = (count: number) => phaseOf(after(startSequence(1, 'quick'), ...seconds(count)));
  expect([5, 6, 8, 9].map(phaseAfter)).toEqual(['position', 'count', 'count', 'shoot']);
});

test('a slow camera holds the sequence', () => {
  const shooting = after(startSequence(2, 'quick'), ...seconds(9));
  expect(after(shooting, ...seconds(30))).toEqual(shooting);
});

test('nothing is shot while paused, and resuming gives the whole time again', () => {
  const paused = after(startSequence(2, 'quick'), ...seconds(8), { type: 'pause' }, ...seconds(30));
  expect(paused).toMatchObject({ at: 0, shooting: false });
  expect(secondsLeft(after(paused, { type: 'resume' }))).toBe(9);
});

test('a quicker pace never fires the shutter at once', () => {
  const changed = after(startSequence(1, 'slow'), ...seconds(15), { type: 'pace', pace: 'quick' });
  expect(secondsLeft(changed)).toBe(9);
});

test('a shot that ends after a skip does not count for the next view', () => {
  const skipped = after(startSequence(2, 'quick'), ...seconds(9), { type: 'skip' }, { type: 'shot' });
  expect(skipped).toMatchObject({ at: 1, shots: 0 });
});
