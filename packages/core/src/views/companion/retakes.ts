import { z } from 'zod';
import type { Chart } from '../../records/ledger/rows';
import { sharedPart } from '../../records/ledger/kind';
import { homeViewSchema, sharedRetakeSchema, viewsNamed, type HomeView } from '../../records/retake-request';
import { slotKey } from '../../values/slots';
import { sortedBy } from '../../values/lists';

const answerSchema = z.object({ id: z.string(), date: z.string(), source: z.enum(['clinic', 'patient']) });

/** A retake request, with the set or visit in which each of its views was taken again, if any. */
export const retakeSchema = sharedRetakeSchema.extend({
  views: z.array(homeViewSchema.extend({ answered_in: answerSchema.nullable() })),
});
export type Retake = z.infer<typeof retakeSchema>;

/** A home set, with its `seq`, or a released clinic visit. */
export interface PossibleAnswer {
  id: string;
  date: string;
  seq?: number;
  photos: readonly HomeView[];
}

/** The requests that stand, oldest first. A set that arrived later answers one, and so does a later clinic visit. */
export function retakesOf(chart: Chart, candidates: readonly PossibleAnswer[]): Retake[] {
  const standing = chart.retake_requests.filter((request) => request.views.length > 0);
  return sortedBy(standing, ({ created_at, id }) => created_at + id).map((request) => {
    const later = candidates.filter(({ seq, date }) =>
      seq === undefined ? date > request.created_at.slice(0, 10) : seq > request.after_seq,
    );
    const views = request.views.map((view) => {
      const found = later.find(({ photos }) => photos.some((photo) => slotKey(photo) === slotKey(view)));
      const source = found?.seq === undefined ? ('clinic' as const) : ('patient' as const);
      return { ...view, answered_in: found ? { id: found.id, date: found.date, source } : null };
    });
    return { ...sharedPart(sharedRetakeSchema, request), views };
  });
}

/** What the clinic has asked for again and not yet been sent, each with its open views only. */
export function openRetakes({ receipts }: { receipts: readonly { retakes: Retake[] }[] }): Retake[] {
  return receipts
    .flatMap((receipt) => receipt.retakes)
    .map((retake) => ({ ...retake, views: retake.views.filter((view) => !view.answered_in) }))
    .filter((retake) => retake.views.length > 0);
}

/** Each view of these requests once, in the order of a set. */
export function viewsAskedAgain(retakes: readonly Retake[]): HomeView[] {
  const views = retakes.flatMap((retake) => retake.views);
  return viewsNamed(
    views.flatMap((view) => view.angle_code ?? []),
    views.flatMap((view) => view.label ?? []),
  );
}
