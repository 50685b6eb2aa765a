import type { Locale } from '@/domain/locale';
import { isStale } from '@/domain/ping';
import { EMERGENCY_NUMBER } from '@/domain/sos';
import { mapLink } from '@/domain/sos-text';
import type { Instant } from '@/domain/time';
import { nextStop } from '@/domain/trip-progress';
import { ageText, kilometresText, placeText, vehicleText } from '@/domain/trip-text';
import type { ReactNode } from 'react';

import type { Trip } from './load-trip';
import { RouteDrawing } from './route-drawing';
import { wordsIn } from '../../words';

type Props = { trip: Trip; locale: Locale; now: Instant };

function Fact({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}

function SosNotice({ trip: { sos, name }, locale }: Props): ReactNode {
  const t = wordsIn(locale);
  if (!sos) return null;
  if (sos.safeAt !== null)
    return <p className="card good">{t('tripPage.safe', { name, at: sos.safeAt })}</p>;
  return (
    <section role="alert" className="card sos">
      <h2>{t('tripPage.sos', { name, at: sos.at })}</h2>
      <p>{t('tripPage.sosHint')}</p>
      <a href={`tel:${EMERGENCY_NUMBER}`}>{t('sos.call')}</a>
    </section>
  );
}

function Whereabouts({ trip: { phase, fix }, locale, now }: Props): ReactNode {
  const t = wordsIn(locale);
  if (phase.name !== 'travelling') {
    return <p className="card info">{t(`tripPage.phase.${phase.name}`, { replace: phase })}</p>;
  }
  if (!fix) return <p className="card waiting">{t('trip.noPosition')}</p>;
  return (
    <section className="card">
      <h2>{placeText(t, locale, fix)}</h2>
      <p>
        {t('units.clock', { at: fix.at })}
        <span id="age" className={isStale(fix, now) ? 'waiting' : 'good'}>
          {` · ${ageText(t, fix, now)}`}
        </span>
      </p>
      <a href={mapLink(fix)} rel="noreferrer">
        {t('tripPage.openMap')}
      </a>
    </section>
  );
}

export function TripView(props: Props): ReactNode {
  const { trip, locale } = props;
  const t = wordsIn(locale);
  const next = trip.fix && nextStop(trip.route, trip.ownStops, trip.fix);

  return (
    <>
      <h1>{t('tripPage.heading', { name: trip.name })}</h1>
      <SosNotice {...props} />
      <Whereabouts {...props} />
      <RouteDrawing trip={trip} label={t('tripPage.map')} />
      <dl className="card">
        {next && (
          <Fact
            label={t('trip.nextStop')}
            value={`${next.stop.label} · ${kilometresText(t, next.awayM)}`}
          />
        )}
        <Fact label={t('trip.host')} value={trip.hostName ?? t('common.formerRider')} />
        <Fact label={t('trip.vehicle')} value={vehicleText(t, trip.vehicleType, trip.plate)} />
        <Fact
          label={t('tripPage.route')}
          value={
            <ol>
              {trip.route.map(({ label }, index) => (
                <li key={index}>{label}</li>
              ))}
            </ol>
          }
        />
      </dl>
    </>
  );
}
