// The emulator gives each function a 150 MB process, and serves one project. So the tests reach every
// function through this one, at `inProject/<project id>/<function name>`.
import '@/dev/functions/quiet-debug';

import { onRequest } from 'firebase-functions/https';

import { SERVER_REGION } from '@/constants/server';
import { createDevServer, devServer } from '@/dev/functions/dev-server';
import { createFunctions } from '@/functions/src/create-functions';

const byProject = {};

const inProject = onRequest({ region: SERVER_REGION }, (request, response) => {
  const [, projectId, name] = request.path.split('/');
  byProject[projectId] ??= createFunctions(createDevServer(projectId));
  return byProject[projectId][name](request, response);
});

// The usual functions stay, because a running `npm run dev` loads this same build.
module.exports = { ...createFunctions(devServer), inProject };
