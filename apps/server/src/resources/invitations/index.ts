import { companionLinkRoutes } from './companionLinkRoutes';

export const INVITATIONS = [companionLinkRoutes];
