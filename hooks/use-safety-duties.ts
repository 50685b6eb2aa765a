export function useSafetyDuties(): void {}
