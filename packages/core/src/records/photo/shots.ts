import { z } from 'zod';
import { idSchema } from '../../values/fields';
import { sortedBy } from '../../values/lists';
import { invalid } from '../../values/refusal';

interface Shot {
  id: string;
  seq: number;
  superseded: boolean;
  moved_from: string | null;
}

/** The other shots of a photo's angle or site that move with it. Left out, they are `usualCompany`. */
export const withIdsInput = z.array(idSchema).max(250).optional();

/** Names a slot or a site in one encounter. */
export function whereabouts(encounterId: string, place: string): string {
  return `${encounterId} ${place}`;
}

/** A row's `moved_from`. The time tells one move from an earlier one that went the same way. */
export function movedFrom(place: string, now: string): string {
  return `${place} ${now}`;
}

/** The time of the last move that brought any of these shots from a place. */
export function lastMoveFrom(shots: readonly Shot[], place: string): string | undefined {
  const came = shots.filter((shot) => shot.moved_from?.startsWith(`${place} `));
  return sortedBy(came, ({ seq }) => seq)
    .at(-1)
    ?.moved_from?.slice(place.length + 1);
}

/**
 * The other shots of its place that go with a photo unless the user chooses: all with the current one, and none with
 * an earlier one. A move back to where it came from leaves those that were there before it.
 */
export function usualCompany<Row extends Shot>(
  photo: Row,
  shots: readonly Row[],
  destination: string,
): Row[] {
  if (photo.superseded) return [];
  const came = lastMoveFrom(shots, destination);
  const returning = shots
    .filter((shot) => came && shot.moved_from === movedFrom(destination, came))
    .map(({ seq }) => seq);
  const from = returning.length > 0 ? Math.min(...returning) : 0;
  return shots.filter((shot) => shot.id !== photo.id && shot.seq >= from);
}

/** The photo and the shots that move with it. */
export function shotsToMove<Row extends Shot>(
  photo: Row,
  shots: readonly Row[],
  destination: string,
  withIds: readonly string[] | undefined,
): Row[] {
  if (!withIds) return [photo, ...usualCompany(photo, shots, destination)];
  if (!withIds.every((id) => shots.some((shot) => shot.id === id))) {
    throw invalid({
      field: 'with_ids',
      message: 'A shot that was to move with this one is no longer beside it.',
    });
  }
  return shots.filter(({ id }) => id === photo.id || withIds.includes(id));
}
