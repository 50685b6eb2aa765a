export type IdentityRefusal = never;
