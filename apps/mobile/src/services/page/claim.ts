export type Claim = 'owned' | 'other_tab' | 'insecure';
