import type { Cast } from './logins';

export async function seedOperatorWork(_cast: Cast): Promise<void> {}
