// Gives this Jest worker a Firestore project of its own, so that test files can run side by side.
import { DEV_PROJECT, EMULATED_PROJECT_ID, emulatedFunctionUrl, PORT } from '@/dev/project';

const projectId = `${EMULATED_PROJECT_ID}-${process.env.JEST_WORKER_ID}`;

DEV_PROJECT.projectId = projectId;
process.env.GCLOUD_PROJECT = projectId;
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });

/** Up to a function's name: the emulator, a project and a region. */
const BEFORE_NAME = new RegExp(`^.+:${PORT.functions}/[^/]+/[^/]+`);

/** Sends a function's request through functions-entry.ts. Any other address is left as it is. */
export function inOwnProject(url) {
  return String(url).replace(BEFORE_NAME, `${emulatedFunctionUrl('inProject')}/${projectId}`);
}

export async function newTabInOwnProject(browser, options) {
  const context = await browser.newContext(options);
  await context.route(BEFORE_NAME, (route, request) =>
    route.continue({ url: inOwnProject(request.url()) }),
  );
  return context.newPage();
}
