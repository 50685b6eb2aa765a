import { DEV_PROJECT, LOOPBACK, PORT } from '../project';

/** The emulator sometimes fails this just after a listener has gone away, so it is tried again. */
export async function clearFirestore(triesLeft = 3): Promise<void> {
  const documents = `projects/${DEV_PROJECT.projectId}/databases/(default)/documents`;
  const url = `http://${LOOPBACK}:${PORT.firestore}/emulator/v1/${documents}`;
  const response = await fetch(url, { method: 'DELETE' });
  if (response.ok) return;
  if (triesLeft === 1) throw new Error(`Firestore was not cleared: ${await response.text()}`);
  await clearFirestore(triesLeft - 1);
}
