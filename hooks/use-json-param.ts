import { useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';

/** A route parameter made by utils/links.ts. A link can come from anywhere, so one that does not fit counts as missing. */
export function useJsonParam<T>(name: string, schema: z.ZodType<T>): T | null {
  const json = useLocalSearchParams()[name];
  try {
    return schema.parse(JSON.parse(String(json)));
  } catch {
    return null;
  }
}
