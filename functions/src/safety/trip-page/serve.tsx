import { LOCALES } from '@/domain/locale';
import { renderToStaticMarkup } from 'react-dom/server';
import { z } from 'zod';

import type { Page } from '../../page';
import { TRIP_PAGE } from '../trip-links';
import { CONTENT_SECURITY_POLICY } from './inline';
import { loadTrip } from './load-trip';
import { TripDocument } from './trip-document';

const querySchema = z.object({
  t: z.string().catch(''),
  lang: z.enum(LOCALES).nullable().catch(null),
});

const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  // The address holds the token, and the page links to an outside map.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

export const tripPage: Page = {
  name: TRIP_PAGE,
  async serve(server, request, response) {
    const now = Date.now();
    const { t: token, lang } = querySchema.parse({ ...request.query });
    const trip = await loadTrip(server, token, now);
    const locale = lang ?? trip?.locale ?? 'bn';
    const page = <TripDocument trip={trip} token={token} locale={locale} now={now} />;
    response.set(HEADERS).send(`<!doctype html>${renderToStaticMarkup(page)}`);
  },
};
