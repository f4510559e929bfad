import { z } from 'zod';
import { ANGLE_CODES, angleCodeSchema, type AngleCode } from '../../values/angles';
import { freeText } from '../../values/fields';
import { LIMITS } from '../../values/limits';
import { invalid } from '../../values/refusal';
import { extraLabelInput, slotKey } from '../../values/slots';
import { lastSetSeq } from '../home-set/sets';
import type { Rows } from '../ledger/rows';
import { newInChart, routesOf, rule, type Step } from '../ledger/rule';
import type { HomeView } from './schema';

export const retakeInput = z.object({
  retake_angles: z.array(angleCodeSchema).max(ANGLE_CODES.length),
  retake_labels: z.array(extraLabelInput).max(LIMITS.homeLabels + 1),
  retake_reason: freeText('Reason', LIMITS.message).trim(),
});
type RetakeBody = Partial<z.output<typeof retakeInput>>;

/** Angles in their fixed order, then labels, each once. */
export function viewsNamed(angles: readonly AngleCode[], labels: readonly string[]): HomeView[] {
  const views = [
    ...ANGLE_CODES.filter((angle) => angles.includes(angle)).map((angle_code) => ({
      angle_code,
      label: null,
    })),
    ...labels.map((label) => ({ angle_code: null, label })),
  ];
  return [...new Map(views.map((view) => [slotKey(view), view])).values()];
}

export function retakeBodyFor(views: readonly HomeView[]): Omit<Required<RetakeBody>, 'retake_reason'> {
  return {
    retake_angles: views.flatMap((view) => view.angle_code ?? []),
    retake_labels: views.flatMap((view) => view.label ?? []),
  };
}

function viewsIn({ retake_angles, retake_labels }: RetakeBody): HomeView[] | undefined {
  return (retake_angles ?? retake_labels) && viewsNamed(retake_angles ?? [], retake_labels ?? []);
}

function refuseWithoutReason(views: HomeView[], reason: string): void {
  if (views.length > 0 && reason === '')
    throw invalid({
      field: 'retake_reason',
      message: 'Reason is required, so the patient knows what to change.',
    });
}

/**
 * The retake part of a review. It touches the reviewer's own requests only: naming the same views again changes the
 * reason, and naming none calls them off.
 */
export function askForRetake(step: Step<RetakeBody>, set: Rows['encounters'], id: string): void {
  const { ledger, body, actor } = step;
  const [views, reason] = [viewsIn(body), body.retake_reason ?? ''];
  if (!views) return;
  refuseWithoutReason(views, reason);
  const own = ledger.where(
    'retake_requests',
    ({ set_id, patient_id, author_id }) =>
      set_id === set.id && patient_id === set.patient_id && (author_id ?? actor.user_id) === actor.user_id,
  );
  const keysOf = (listed: HomeView[]): string => listed.map(slotKey).sort().join();
  const same = own.find((request) => keysOf(request.views) === keysOf(views));
  if (views.length === 0) for (const request of own) ledger.update('retake_requests', request, { views });
  else if (same) ledger.update('retake_requests', same, { reason });
  else {
    ledger.insert('retake_requests', {
      ...newInChart(step, set.patient_id),
      id,
      set_id: set.id,
      author_id: actor.user_id,
      author_name: actor.name,
      views,
      reason,
      after_seq: lastSetSeq(ledger, set.patient_id),
    });
  }
}

export const retakeRequestWrites = {
  /** Changes the reason, or lets views go. The request keeps its place in time, so what was resent still answers it. */
  'retake_request.update': rule({
    ...routesOf('retake_requests').update,
    permission: 'assess',
    body: retakeInput.partial(),
    apply({ ledger, id, body }) {
      const request = ledger.get('retake_requests', id);
      const kept = (viewsIn(body) ?? request.views).map(slotKey);
      const views = request.views.filter((view) => kept.includes(slotKey(view)));
      const reason = body.retake_reason ?? request.reason;
      refuseWithoutReason(views, reason);
      ledger.update('retake_requests', request, { views, reason });
    },
  }),
};
