import {
  acceptInvitationInput,
  accountSchema,
  attachInvitationInput,
  openedInvitationSchema,
  openInvitationInput,
} from '@dermomap/core';
import type { Routes } from '../../platform/http/types';
import { SIGN_IN_RESPONSES, withStatus } from '../accounts/signIn';
import { acceptInvitation, attachInvitation, openInvitation } from './acceptance';

export const acceptanceRoutes: Routes = (app, services) => {
  app.post(
    '/invitations/open',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Read an invitation without spending it',
        body: openInvitationInput,
        response: { 200: openedInvitationSchema },
      },
    },
    ({ body, ip }) => openInvitation(services, body, ip),
  );

  app.post(
    '/invitations/accept',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Accept an invitation and sign in',
        body: acceptInvitationInput,
        response: SIGN_IN_RESPONSES,
      },
    },
    async ({ body, ip }, reply) => withStatus(reply, await acceptInvitation(services, body, ip)),
  );

  app.post(
    '/invitations/attach',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Add an invitation to the signed-in account',
        body: attachInvitationInput,
        response: { 200: accountSchema },
      },
    },
    ({ body, account, ip }) => attachInvitation(services, body, account.user.id, ip),
  );
};
