import {
  addRoleInput,
  idSchema,
  inviteMemberInput,
  memberInvitationSchema,
  membershipChangeInput,
  membershipSchema,
  pageSchema,
  resendInput,
  seatWarning,
  type MemberInvitation,
} from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { deliver, limitInvitations, type Issued } from '../invitations/issue';
import { memberInvitationMessage } from '../../platform/mail/messages';
import { practiceSummary } from './summary';
import { listMemberships, membershipIn } from './memberQueries';
import { addRole, changeMembership, inviteMember, resendToMember, revokeMemberInvitation } from './members';

const config = { access: 'administer' } as const;
const one = { params: z.object({ id: idSchema }), response: { 200: membershipSchema } };
const invited = { 200: memberInvitationSchema };

async function send(request: FastifyRequest, issued: Issued): Promise<MemberInvitation> {
  const membership = membershipIn(await listMemberships(request.store), issued.id);
  const practice = await practiceSummary(request.store);
  return {
    ...membership,
    ...(await deliver(request, issued, (link) =>
      memberInvitationMessage(link, practice.name, membership.role),
    )),
    warning: membership.role === 'clinician' ? seatWarning(practice) : null,
  };
}

export const membershipRoutes: Routes = (app, services) => {
  app.get(
    '/memberships',
    {
      config,
      schema: { summary: 'Members and invitations', response: { 200: pageSchema(membershipSchema) } },
    },
    async ({ store }) => ({ items: await listMemberships(store), next: null }),
  );

  app.post(
    '/memberships',
    { config, schema: { summary: 'Invite a member', body: inviteMemberInput, response: invited } },
    async (request) => {
      const { email = null, role, in_person } = request.body;
      await limitInvitations(services, request);
      return send(request, await inviteMember(request.store, email, role, in_person));
    },
  );

  app.post(
    '/memberships/:id/resend',
    { config, schema: { ...one, summary: 'Renew an invitation', body: resendInput, response: invited } },
    async (request) => {
      await limitInvitations(services, request);
      return send(request, await resendToMember(request.store, request.params.id, request.body.in_person));
    },
  );

  app.delete(
    '/memberships/:id',
    { config, schema: { ...one, summary: 'Revoke an invitation' } },
    ({ store, params }) => revokeMemberInvitation(store, params.id),
  );

  app.patch(
    '/memberships/:id',
    {
      config,
      schema: { ...one, summary: 'Change a role, or who is clinical lead', body: membershipChangeInput },
    },
    ({ store, params, body }) => changeMembership(store, params.id, 'update', body),
  );

  app.post(
    '/memberships/:id/add-role',
    { config, schema: { ...one, summary: 'Give the same person another role', body: addRoleInput } },
    ({ store, params, body }) => addRole(store, params.id, body.role),
  );

  app.post(
    '/memberships/:id/deactivate',
    { config, schema: { ...one, summary: 'Deactivate a membership' } },
    ({ store, params }) => changeMembership(store, params.id, 'deactivate', { status: 'deactivated' }),
  );

  app.post(
    '/memberships/:id/reactivate',
    { config, schema: { ...one, summary: 'Reactivate a membership' } },
    ({ store, params }) => changeMembership(store, params.id, 'reactivate', { status: 'active' }),
  );
};
