export const LOCALES = ['bn', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
