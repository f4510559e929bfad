export const RESHAPED = { encounters: ['reviewed_at', 'retake_angles', 'retake_reason'] };
