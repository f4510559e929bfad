export const RESHAPED = { encounters: ['overwritten_notes'] };
