import type { Role } from '@dermomap/core';

export const ROLE_NAMES: Record<Role, string> = { clinician: 'Clinician', staff: 'Staff', admin: 'Admin' };
