export type ConsoleRefusal = never;
