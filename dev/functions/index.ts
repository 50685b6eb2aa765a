// The server's dev entry.
import './quiet-debug';

import { createFunctions } from '@/functions/src/create-functions';

import { devServer } from './dev-server';

module.exports = createFunctions(devServer);
