import type { Role } from '@dermomap/core';
import { boolean, integer, nullable, table, text } from '../table';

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

  sessions: table({ id: text(), user_id: text() }, { references: { user_id: 'users' } }),

  memberships: table(
    {
      id: text(),
      practice_id: text(),
      user_id: nullable(text()),
      role: text<Role>(),
      status: text<'invited' | 'active' | 'deactivated'>(),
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
      relation: text<'self' | 'guardian'>(),
      status: text<'invited' | 'active' | 'revoked'>(),
      created_at: text(),
    },
    { references: { patient_id: 'patients', user_id: 'users' } },
  ),
};
