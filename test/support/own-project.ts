// Gives this Jest worker a Firestore project of its own, so that test files can run side by side.
import { DEV_PROJECT, EMULATED_PROJECT_ID, PORT } from '@/dev/project';

const projectId = `${EMULATED_PROJECT_ID}-${process.env.JEST_WORKER_ID}`;

DEV_PROJECT.projectId = projectId;
process.env.GCLOUD_PROJECT = projectId;
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });

/** The Functions emulator answers under one project only. functions-entry.ts reads the worker's from here. */
export const OWN_PROJECT_HEADERS = { 'x-test-project': projectId };

export function fetchInOwnProject(fetch) {
  return (url, options) => {
    if (!String(url).includes(`:${PORT.functions}/`)) return fetch(url, options);
    const headers = { ...options?.headers, ...OWN_PROJECT_HEADERS };
    return fetch(url.replace(projectId, EMULATED_PROJECT_ID), { ...options, headers });
  };
}
