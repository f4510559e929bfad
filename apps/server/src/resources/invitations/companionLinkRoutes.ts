import {
  companionInvitationSchema,
  companionLinkSchema,
  guardianReviewSchema,
  idSchema,
  inviteCompanionInput,
  pageSchema,
  relationInput,
  resendInput,
  type CompanionInvitation,
} from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readRow } from '../charts/load';
import type { Routes } from '../../platform/http/types';
import { companionInvitationMessage } from '../../platform/mail/messages';
import {
  inviteCompanion,
  leaveCompanion,
  listGuardianReviews,
  listLinks,
  readLink,
  resendToCompanion,
  revokeLink,
  setRelation,
} from './companionLinks';
import { deliver, limitInvitations, type Issued } from './issue';

const config = { access: 'view_record' } as const;
const params = z.object({ id: idSchema });
const response = { 200: companionInvitationSchema };

async function send(request: FastifyRequest, issued: Issued): Promise<CompanionInvitation> {
  const link = await readLink(request.store, issued.id);
  return { ...link, ...(await deliver(request, issued, companionInvitationMessage)) };
}

export const companionLinkRoutes: Routes = (app, services) => {
  app.get(
    '/companion-links',
    {
      config,
      schema: {
        summary: "Who can open a patient's companion, or is invited to",
        querystring: z.object({ patient_id: idSchema }),
        response: { 200: pageSchema(companionLinkSchema) },
      },
    },
    async ({ store, query }) => {
      const patient = await readRow(store, 'patients', query.patient_id);
      return { items: await listLinks(store, patient.id), next: null };
    },
  );

  app.post(
    '/companion-links',
    { config, schema: { summary: 'Invite a patient or guardian', body: inviteCompanionInput, response } },
    async (request) => {
      await limitInvitations(services, request);
      return send(request, await inviteCompanion(request.store, request.body));
    },
  );

  app.post(
    '/companion-links/:id/resend',
    { config, schema: { summary: 'Renew a companion invitation', params, body: resendInput, response } },
    async (request) => {
      await limitInvitations(services, request);
      return send(request, await resendToCompanion(request.store, request.params.id, request.body.in_person));
    },
  );

  app.patch(
    '/companion-links/:id',
    {
      config,
      schema: {
        summary: "Set whether a link is the patient's own or a guardian's",
        params,
        body: relationInput,
        response: { 200: companionLinkSchema },
      },
    },
    ({ store, params, body }) => setRelation(store, params.id, body.relation),
  );

  app.get(
    '/guardian-reviews',
    {
      config,
      schema: {
        summary: 'Patients who have turned 18 while a guardian has access',
        response: { 200: pageSchema(guardianReviewSchema) },
      },
    },
    async ({ store }) => ({ items: await listGuardianReviews(store), next: null }),
  );

  app.delete(
    '/companion-links/:id',
    {
      config,
      schema: { summary: 'Revoke an invitation or access', params, response: { 200: companionLinkSchema } },
    },
    (request) => revokeLink(request.store, request.params.id),
  );

  app.post(
    '/companion/patients/:id/leave',
    { config: { access: 'companion' }, schema: { summary: 'Give up access to this record', params } },
    async (request, reply) => {
      await leaveCompanion(request.store, request.params.id);
      return reply.status(204).send();
    },
  );
};
