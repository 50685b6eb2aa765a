import { z } from 'zod';

import { defineCall } from './call';

export const DELETE_ACCOUNT = defineCall()('deleteAccount', 'account', z.object({}));
