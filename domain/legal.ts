export const LEGAL_PAGES = ['terms', 'privacy'] as const;
