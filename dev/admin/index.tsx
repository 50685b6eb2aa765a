// The console's dev entry.
import { createConsole } from '@/admin/create-console';
import { createFirebase } from '@/admin/firebase';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT, LOOPBACK, PORT } from '../project';

const firebase = createFirebase(DEV_PROJECT);
connectAuthEmulator(firebase.auth, `http://${LOOPBACK}:${PORT.auth}`, { disableWarnings: true });
connectFunctionsEmulator(firebase.functions, LOOPBACK, PORT.functions);

createConsole(firebase);
