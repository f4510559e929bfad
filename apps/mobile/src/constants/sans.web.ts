/** Desktop systems differ widely in their sans, so browsers load Inter: see services/appearance. */
export const SANS: string | undefined = 'Inter, InterExtended, system-ui, sans-serif';
