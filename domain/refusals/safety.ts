export type SafetyRefusal = never;
