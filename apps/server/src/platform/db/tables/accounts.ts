import type { CompanionLink, Membership, Paper, Relation, Role } from '@dermomap/core';
import { boolean, integer, json, nullable, table, text } from './table';

export const accountTables = {
  practices: table({
    id: text(),
    name: text(),
    phone: text(),
    billing_contact: text(),
    seat_count: integer(),
    retention_days: nullable(integer()),
    paper: text<Paper>(),
    time_zone: text(),
    lock_minutes: integer(),
    second_factor_required: boolean(),
    unused_instruments: json<string[]>(),
    created_at: text(),
  }),

  users: table(
    {
      id: text(),
      email: text(),
      name: text(),
      email_verified: boolean(),
      password_hash: nullable(text()),
      language: nullable(text()),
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

  /** An authenticator app. `last_step` is the half minute of the last code taken, which cannot be used again. */
  second_factors: table(
    { user_id: text(), seed: text(), last_step: integer() },
    { primaryKey: ['user_id'], references: { user_id: 'users' } },
  ),

  /** The id is a keyed digest of the code. */
  recovery_codes: table({ id: text(), user_id: text() }, { references: { user_id: 'users' } }),

  /** One-time secrets: magic links, mailed codes, second-factor challenges and set-up links. */
  passes: table(
    {
      id: text(),
      purpose: text<
        'sign_in' | 'confirm_email' | 'change_email' | 'second_factor' | 'add_second_factor' | 'setup'
      >(),
      user_id: nullable(text()),
      token_hash: text(),
      code_hash: nullable(text()),
      /** What takes effect once the secret is given. */
      pending: nullable(json<{ email?: string; method?: string; password_hash?: string }>()),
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
      /** When the clinic last set or confirmed the relation, if that was after inviting. */
      reviewed_at: nullable(text()),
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
      invited_by: nullable(text()),
      tries: integer(),
      expires_at: text(),
    },
    { unique: [['token_hash']], references: { patient_id: 'patients' } },
  ),
};
