import { CONTACT_IDS } from '@/domain/contact';
import { estimateFare, MAX_FARE } from '@/domain/fare';
import { splitFare } from '@/domain/fare-split';
import { formatNumber } from '@/domain/locale';
import { PING_INTERVAL_MS } from '@/domain/ping';
import { ANSWER_WAIT_MS } from '@/domain/raised-sos';
import { MAX_SEATS, MAX_VIA_STOPS, USUAL_SEATS } from '@/domain/ride-offer';
import { MATCH_RADIUS_M } from '@/domain/route-match';
import { hasOwnName, SAVED_PLACE_IDS } from '@/domain/saved-place';
import {
  AFTER_RIDE_MS,
  DAYS_AHEAD,
  DEPARTURE_GRACE_MS,
  EARLY_START_MS,
  REMINDER_LEAD_MS,
  STALE_RIDE_MS,
  SUBSCRIBER_DAYS_AHEAD,
} from '@/domain/schedule';
import { MAX_ALERTS } from '@/domain/search/alert';
import { SOS_HOLD_MS } from '@/domain/sos';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { toAsciiDigits } from '@/domain/typed-text';
import { formatTaka } from '@/utils/format';
import { translator } from '@/utils/translator';

import { HELP_ARTICLES } from '../help';

const inLocale = (locale) => HELP_ARTICLES.filter((article) => article.locale === locale);
const answer = (slug, locale = 'en') =>
  inLocale(locale).find((article) => article.slug === slug).bodyMarkdown;
const numbersIn = (text) => new Set(toAsciiDigits(text).match(/\d+/g));

describe.each(['en', 'bn'])('in %s', (locale) => {
  test.each([
    ['rides', 8],
    ['fares', 8],
    ['safety', 8],
    ['guides', 4],
  ])('%s has at least %i articles', (topic, least) => {
    const articles = inLocale(locale).filter((article) => article.topic === topic);

    expect(articles.length).toBeGreaterThanOrEqual(least);
  });

  test('the worked example gives the shares that splitFare does', () => {
    const legs = [{ seatId: 'you', fromM: 0, toM: 5000 }];
    const { shares, hostShare } = splitFare({ fareTotal: 300, distanceM: 10_000, legs });

    expect(answer('example', locale).match(/\*\*.+?\*\*/g)).toEqual(
      [shares.you, hostShare].map(
        (taka) => `**${formatTaka(translator.getFixedT(locale), taka)}**`,
      ),
    );
  });
});

test.each([
  ['matching', `within ${MATCH_RADIUS_M / 1000} km`],
  ['noRides', `You can have ${MAX_ALERTS},`],
  ['via', `up to ${MAX_VIA_STOPS} places`],
  ['seats', `CNG: ${USUAL_SEATS.cng}`],
  ['seats', `from 1 to ${MAX_SEATS}.`],
  ['repeat', `${DAYS_AHEAD} days ahead, or ${SUBSCRIBER_DAYS_AHEAD} with`],
  ['savedPlaces', `up to ${SAVED_PLACE_IDS.filter(hasOwnName).length} other`],
  ['offline', `more than ${DEPARTURE_GRACE_MS / MINUTE_MS} minutes`],
  ['scheduling', `from ${EARLY_START_MS / MINUTE_MS} minutes before`],
  ['cancelling', `${STALE_RIDE_MS / HOUR_MS} hours after`],
  ['notices', `${REMINDER_LEAD_MS / MINUTE_MS} minutes before`],
  ['whoSetsFare', `৳${estimateFare(0)} plus ৳${estimateFare(1000) - estimateFare(0)} a kilometre`],
  ['whoSetsFare', `to ৳${formatNumber(MAX_FARE, 'en')}.`],
  ['sos', `for ${SOS_HOLD_MS / SECOND_MS} seconds`],
  ['sos', `${AFTER_RIDE_MS / HOUR_MS} hours after`],
  ['sosOffline', `within ${ANSWER_WAIT_MS / SECOND_MS} seconds`],
  ['contacts', `up to ${CONTACT_IDS.length} in`],
  ['location', `every ${PING_INTERVAL_MS / SECOND_MS} seconds`],
])('the answer on %s agrees with the rule: "%s"', (slug, words) => {
  expect(answer(slug)).toContain(words);
});

test.each(inLocale('bn'))('the Bangla answer on $slug has the English one’s numbers', (article) => {
  expect(numbersIn(article.bodyMarkdown)).toEqual(numbersIn(answer(article.slug)));
});
