export const RESHAPED = { patients: ['search_text', 'chart_no_key'], search_fragments: 'all' };
