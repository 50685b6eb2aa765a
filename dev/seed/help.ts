export async function seedHelp(): Promise<void> {}
