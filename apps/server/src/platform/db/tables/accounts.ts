import type { CompanionLink, Membership, Relation, Role } from '@dermomap/core';
import { boolean, integer, nullable, table, text } from './table';

export const accountTables = {
  practices: table({
    id: text(),
    name: text(),
    phone: text(),
    billing_contact: text(),
    seat_count: integer(),
    retention_days: nullable(integer()),
    created_at: text(),
  }),

  users: table(
    {
      id: text(),
      email: text(),
      name: text(),
      email_verified: boolean(),
      password_hash: nullable(text()),
      created_at: text(),
    },
    { unique: [['email']] },
  ),

  /** One signed-in device. Here and below, tokens are kept only as digests. */
  sessions: table(
    {
      id: text(),
      user_id: text(),
      token_hash: text(),
      refresh_hash: text(),
      /** The refresh token before this one, good until the device shows that it got the new pair. */
      previous_hash: nullable(text()),
      issued_at: text(),
      expires_at: text(),
    },
    { references: { user_id: 'users' } },
  ),

  /** Magic links, mailed codes and set-up links. */
  passes: table(
    {
      id: text(),
      purpose: text<'sign_in' | 'confirm_email' | 'setup'>(),
      user_id: nullable(text()),
      token_hash: text(),
      code_hash: nullable(text()),
      tries: integer(),
      expires_at: text(),
    },
    { unique: [['token_hash']], references: { user_id: 'users' } },
  ),

  rate_limits: table({ id: text(), tries: integer(), expires_at: text() }),

  /** Accounts that are owed the mail saying that something is new. Several things make one mail. */
  queued_mail: table(
    { user_id: text(), queued_at: text(), due_at: text(), tries: integer() },
    { primaryKey: ['user_id'], references: { user_id: 'users' } },
  ),

  memberships: table(
    {
      id: text(),
      practice_id: text(),
      user_id: nullable(text()),
      role: text<Role>(),
      status: text<Membership['status']>(),
      clinical_lead: boolean(),
      invited_at: text(),
    },
    { references: { user_id: 'users' } },
  ),

  companion_links: table(
    {
      id: text(),
      practice_id: text(),
      patient_id: text(),
      user_id: nullable(text()),
      relation: text<Relation>(),
      status: text<CompanionLink['status']>(),
      consented_at: nullable(text()),
      consent_version: nullable(integer()),
      created_at: text(),
    },
    { references: { patient_id: 'patients', user_id: 'users' } },
  ),

  /** Shares its id with the membership, or with a patient the companion link, that waits for it. */
  invitations: table(
    {
      id: text(),
      practice_id: text(),
      patient_id: nullable(text()),
      email: nullable(text()),
      token_hash: text(),
      /** True when only the mail holds the token, so that having it proves the address. */
      mailed: boolean(),
      tries: integer(),
      expires_at: text(),
    },
    { unique: [['token_hash']], references: { patient_id: 'patients' } },
  ),
};
