import { z } from 'zod';
import { emailSchema } from '../values/email';
import { calendarDate, idSchema } from '../values/fields';
import { roleSchema } from './permissions';
import { languageInput, passwordSchema, personNameSchema, tokenSchema } from './accounts';

/*
 * Admins:
 *   GET    /memberships                                           Page<Membership>, all on one page
 *   POST   /memberships                  inviteMemberInput        MemberInvitation
 *   POST   /memberships/{id}/resend      resendInput              MemberInvitation; the old link stops working
 *   DELETE /memberships/{id}                                      Membership; revokes an invitation
 *   PATCH  /memberships/{id}             membershipChangeInput    Membership; 409 `last_admin` or `role_held`
 *   POST   /memberships/{id}/add-role    addRoleInput             the same person's second Membership
 *   POST   /memberships/{id}/deactivate, /reactivate              Membership
 * Clinicians and staff:
 *   GET    /companion-links?patient_id=                           Page<CompanionLink>
 *   POST   /companion-links              inviteCompanionInput     CompanionInvitation
 *   POST   /companion-links/{id}/resend  resendInput              CompanionInvitation
 *   PATCH  /companion-links/{id}         relationInput            CompanionLink; also counts as a review of it
 *   GET    /guardian-reviews                                      Page<GuardianReview>
 *   DELETE /companion-links/{id}                                  CompanionLink; revokes an invitation or access
 * Patients and guardians:
 *   POST   /companion/patients/{id}/leave                         204
 * Whoever holds an invitation (422 `link_invalid` once it is spent, expired, locked or revoked):
 *   POST   /invitations/open             openInvitationInput      OpenedInvitation; spends nothing
 *   POST   /invitations/accept           acceptInvitationInput    Session
 *   POST   /invitations/attach           attachInvitationInput    Account; for someone signed in
 */

export const INVITATION_DAYS = 7;
export const INVITATION_TRIES = 5;

export const relationSchema = z.enum(['self', 'guardian'], 'Relation must be self or guardian.');
export type Relation = z.infer<typeof relationSchema>;

const invited = {
  id: z.string(),
  practice_id: z.string(),
  /** Null, like `name`, until the invitation is accepted. */
  user_id: z.string().nullable(),
  name: z.string().nullable(),
  /** The account's address once accepted; before that, the address invited, if any. */
  email: z.string().nullable(),
  invited_at: z.string(),
  /** Null unless the status is `invited`. `locked` follows too many wrong answers. */
  invitation: z.enum(['open', 'expired', 'locked']).nullable(),
  expires_at: z.string().nullable(),
};

export const membershipSchema = z.object({
  ...invited,
  role: roleSchema,
  status: z.enum(['invited', 'active', 'deactivated']),
  clinical_lead: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const companionLinkSchema = z.object({
  ...invited,
  patient_id: z.string(),
  relation: relationSchema,
  status: z.enum(['invited', 'active', 'revoked', 'left']),
  consented_at: z.string().nullable(),
  /** Mail goes only to an address that its owner has confirmed. Null until the invitation is accepted. */
  email_verified: z.boolean().nullable(),
  /** A guardian's access dates from when the patient was a child, and the patient now is an adult. */
  needs_review: z.boolean(),
});
export type CompanionLink = z.infer<typeof companionLinkSchema>;

export const guardianReviewSchema = z.object({
  patient_id: z.string(),
  patient_name: z.string(),
  guardians: z.array(z.string()),
});
export type GuardianReview = z.infer<typeof guardianReviewSchema>;

/**
 * How an invitation went out. A mailed link is never shown to the sender, which is what proves the address.
 * If it could not be mailed (`no_mail`: no server is set; `mail_failed`), `link` is there to hand over instead.
 */
export const deliverySchema = z.object({
  delivery: z.enum(['mailed', 'in_person', 'no_mail', 'mail_failed']),
  link: z.string().nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const memberInvitationSchema = membershipSchema.extend({
  ...deliverySchema.shape,
  /** Set when this invitation takes the practice past its seats. */
  warning: z.string().nullable(),
});
export type MemberInvitation = z.infer<typeof memberInvitationSchema>;

export const companionInvitationSchema = companionLinkSchema.extend(deliverySchema.shape);
export type CompanionInvitation = z.infer<typeof companionInvitationSchema>;

/** `in_person` asks for a link to hand over, and sends no mail. */
export const resendInput = z.object({ in_person: z.boolean().optional() });
/** Without an address, the link is handed over in person. */
export const inviteMemberInput = resendInput.extend({ email: emailSchema.optional(), role: roleSchema });
export const addRoleInput = z.object({ role: roleSchema });
export const membershipChangeInput = z.object({ role: roleSchema, clinical_lead: z.boolean() }).partial();

export const relationInput = z.object({ relation: relationSchema });

/** Without an address, the link is handed over in person. Without a relation, the patient's age decides. */
export const inviteCompanionInput = z.object({
  patient_id: idSchema,
  relation: relationSchema.optional(),
  email: emailSchema.optional(),
});

export const birthDateSchema = calendarDate('Date of birth');
export const openInvitationInput = z.object({
  token: tokenSchema,
  birth_date: birthDateSchema.optional(),
  ...languageInput.partial().shape,
});

/** A companion invitation needs the patient's `birth_date`, and `consent` to be true. */
export const attachInvitationInput = openInvitationInput.extend({ consent: z.boolean().optional() });

/** With `name`, makes an account. Without it, `email` and `password` are those of an existing one. */
export const acceptInvitationInput = attachInvitationInput.extend({
  email: emailSchema,
  password: passwordSchema,
  name: personNameSchema.optional(),
});

/** `invited_by` lets the app warn the sender, who would use the link up. */
const offered = {
  practice_name: z.string(),
  email: z.string().nullable(),
  invited_by: z.string().nullable(),
};

/** A companion invitation says nothing but `needs_birth_date` until it is given the right date. */
export const openedInvitationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('needs_birth_date') }),
  z.object({ kind: z.literal('member'), ...offered, role: roleSchema }),
  z.object({ kind: z.literal('companion'), ...offered, patient_name: z.string(), relation: relationSchema }),
]);
export type OpenedInvitation = z.infer<typeof openedInvitationSchema>;

/** What a patient or guardian agrees to. The version is recorded with the agreement: raise it with any change. */
export const COMPANION_CONSENT = {
  version: 1,
  points: [
    /* i18n */ 'You see the visits that the clinic chooses to share, with their photos and scores.',
    /* i18n */ 'Photos and notes that you send become part of the clinic’s record. Its clinicians and clinical staff can see them.',
    /* i18n */ 'The patient and any guardian whom the clinic has invited see the same record. Each time a photo is opened, that is logged.',
    /* i18n */ 'Nobody watches the app for urgent matters. Phone the clinic for those.',
    /* i18n */ 'You can leave at any time from your profile. The clinic keeps its record.',
  ],
} as const;
