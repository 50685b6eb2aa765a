export type SearchRefusal = never;
