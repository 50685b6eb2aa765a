import { DEV_PROJECT, LOOPBACK, PORT } from '../project';

export async function clearFirestore(): Promise<void> {
  const documents = `projects/${DEV_PROJECT.projectId}/databases/(default)/documents`;
  const url = `http://${LOOPBACK}:${PORT.firestore}/emulator/v1/${documents}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`Firestore was not cleared: ${await response.text()}`);
}
