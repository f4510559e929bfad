export { CompanionLinks } from './CompanionLinks';
export { HandOver } from './HandOver';
export { InvitationSender } from './InvitationSender';
export { useInviteCompanion } from './waitingInvitations';
