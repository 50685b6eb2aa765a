import { LANGUAGE_NAME } from '@/constants/translations';
import { type Locale, LOCALES } from '@/domain/locale';
import { PING_INTERVAL_MS } from '@/domain/ping';
import { type Instant, SECOND_MS } from '@/domain/time';
import type { ReactNode } from 'react';

import { SCRIPT, STYLE } from './inline';
import type { Trip } from './load-trip';
import { TripView } from './trip-view';
import { wordsIn } from '../../words';

/** In both languages, as the sharer's is not known. */
function TripEnded(): ReactNode {
  return (
    <main>
      {LOCALES.map((locale) => {
        const t = wordsIn(locale);
        return (
          <section key={locale} lang={locale} className="card">
            <p className="muted">{t('common.appName')}</p>
            <h1>{t('tripPage.ended')}</h1>
            <p>{t('tripPage.endedHint')}</p>
          </section>
        );
      })}
    </main>
  );
}

type Props = { trip: Trip | null; token: string; locale: Locale; now: Instant };

export function TripDocument({ trip, token, locale, now }: Props): ReactNode {
  const t = wordsIn(locale);
  const otherLocale = locale === 'bn' ? 'en' : 'bn';

  return (
    <html lang={locale}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>{t('tripPage.title')}</title>
        <style>{STYLE}</style>
        {trip && (
          <noscript>
            <meta httpEquiv="refresh" content={String(PING_INTERVAL_MS / SECOND_MS)} />
          </noscript>
        )}
      </head>
      <body>
        <p id="offline" role="alert" className="card waiting" hidden>
          {t('tripPage.offline')}
        </p>
        {trip ? (
          <main data-live>
            <nav>
              <b>{t('common.appName')}</b>
              <a lang={otherLocale} href={`?t=${token}&lang=${otherLocale}`}>
                {LANGUAGE_NAME[otherLocale]}
              </a>
            </nav>
            <TripView trip={trip} locale={locale} now={now} />
          </main>
        ) : (
          <TripEnded />
        )}
        <script>{SCRIPT}</script>
      </body>
    </html>
  );
}
