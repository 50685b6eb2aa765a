// The dev server's functions, each run on the database of whichever Jest worker calls. See own-project.ts.
import '@/dev/functions/quiet-debug';

import { onRequest } from 'firebase-functions/https';

import { createDevServer } from '@/dev/functions/dev-server';
import { EMULATED_PROJECT_ID } from '@/dev/project';
import { createFunctions } from '@/functions/src/create-functions';

const byProject = {};

function functionsOf(projectId = EMULATED_PROJECT_ID) {
  byProject[projectId] ??= createFunctions(createDevServer(projectId));
  return byProject[projectId];
}

module.exports = Object.fromEntries(
  Object.keys(functionsOf()).map((name) => [
    name,
    onRequest((request, response) =>
      functionsOf(request.header('x-test-project'))[name](request, response),
    ),
  ]),
);
