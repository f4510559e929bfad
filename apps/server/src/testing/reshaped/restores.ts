/** A restore gives each patient list a new epoch. */
export const RESHAPED = { rosters: ['epoch'] };
