import { z } from 'zod';
import { angleCodeSchema, type AngleCode } from '../../values/angles';
import { idSchema, line } from '../../values/fields';
import { invalid, Refusal } from '../../values/refusal';
import { whyAngleIsFull } from './sites';
import type { Ledger } from '../ledger/ledger';
import { demand } from '../../accounts/permissions';
import { newInChart, routesOf, rule, type Step } from '../ledger/rule';
import { freeLabel, labelStem, whyLabelIsTaken } from './labels';
import type { Site } from './schema';

const routes = routesOf('sites');
export const siteLabelInput = line('Site label', 60);

export function sitesOf(ledger: Ledger, patientId: string): Site[] {
  return ledger.where('sites', (site) => site.patient_id === patientId);
}

export function refuseIfAngleFull(sites: readonly Site[], angle: AngleCode): void {
  const full = whyAngleIsFull(sites, angle);
  if (full) throw new Refusal('site_limit', full);
}

/** A label that another device has given out meanwhile is numbered, since refusing it would hold up a close-up. */
export function addSite(
  step: Step<unknown>,
  fields: Pick<Site, 'patient_id' | 'label' | 'angle_code'>,
): void {
  const sites = sitesOf(step.ledger, fields.patient_id);
  const site = {
    ...fields,
    ...newInChart(step, fields.patient_id),
    archived: false,
    merged_into: null,
    former_sites: [],
  };
  refuseIfAngleFull(sites, site.angle_code);
  step.ledger.insert('sites', { ...site, label: freeLabel(sites, site) });
}

/** A site with no close-up has no place on the scalp, so it goes with its last one. */
export function removeSiteIfUnused(ledger: Ledger, siteId: string): void {
  const used =
    ledger.where('close_ups', (closeUp) => closeUp.site_id === siteId).length > 0 ||
    ledger.where('sites', (site) => site.merged_into === siteId).length > 0;
  const site = ledger.find('sites', siteId);
  if (used || !site) return;
  ledger.remove('sites', siteId);
  if (site.merged_into) removeSiteIfUnused(ledger, site.merged_into);
}

export const siteWrites = {
  'site.create': rule({
    ...routes.create,
    permission: 'document',
    body: z.object({ patient_id: idSchema, label: siteLabelInput, angle_code: angleCodeSchema }),
    refs: (body) => [{ table: 'patients', id: body.patient_id }],
    repeats({ ledger, id, body }) {
      const site = ledger.get('sites', id);
      return (
        site.patient_id === body.patient_id &&
        site.angle_code === body.angle_code &&
        labelStem(site) === labelStem(body)
      );
    },
    apply: (step) => addSite(step, step.body),
  }),

  'site.update': rule({
    ...routes.update,
    permission: 'document',
    body: z
      .object({ label: siteLabelInput, archived: z.boolean('Archived must be true or false.') })
      .partial(),
    apply({ ledger, id, body, actor }) {
      const site = ledger.get('sites', id);
      if (body.archived !== undefined) demand(actor, 'curate');
      const sites = sitesOf(ledger, site.patient_id);
      if (site.archived && body.archived === false) refuseIfAngleFull(sites, site.angle_code);
      const taken =
        body.label && body.label !== site.label && whyLabelIsTaken(sites, { ...site, label: body.label });
      if (taken) throw invalid({ field: 'label', message: taken });
      // A label typed after a refile also holds after a move back.
      const former_sites = site.former_sites.map((former) => ({
        ...former,
        label: body.label ?? former.label,
      }));
      ledger.update('sites', site, { ...body, former_sites });
    },
  }),

  /** Joins two sites' histories. No pin moves and no close-up changes. */
  'site.merge': rule({
    ...routes.act('merge'),
    permission: 'curate',
    body: z.object({ into_id: idSchema }),
    refs: (body) => [{ table: 'sites', id: body.into_id }],
    describe: () => ({ title: 'Merged sites' }),
    apply({ ledger, id, body }) {
      const named = [ledger.get('sites', id), ledger.get('sites', body.into_id)] as const;
      const from = ledger.get('sites', named[0].merged_into ?? id);
      const into = ledger.get('sites', named[1].merged_into ?? body.into_id);
      if (id === body.into_id || from.patient_id !== into.patient_id || from.angle_code !== into.angle_code) {
        throw invalid({
          field: 'into_id',
          message: 'A site merges only with another of the same patient and angle.',
        });
      }
      if (from.id === into.id) return;
      for (const site of ledger.where('sites', (row) => row.id === from.id || row.merged_into === from.id)) {
        ledger.update('sites', site, { merged_into: into.id });
      }
    },
  }),
};
