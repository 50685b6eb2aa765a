import type { HttpsFunction } from 'firebase-functions/https';

import type { Server } from './server';

/** A web page, served by an HTTP function of the same name. */
export type Page = {
  name: string;
  serve: (server: Server, ...exchange: Parameters<HttpsFunction>) => Promise<void>;
};
