import { km } from '@/dev/seed/places';

import { offerFormSchema, toOfferForm, withVia } from '../offer-form';
import { DAY_MS, HOUR_MS } from '../time';
import { HOST, NOW } from './ride-scenes';

const SUNDAY = NOW + HOUR_MS;

function submit(fields, hostedAt = []) {
  const form = { ...toOfferForm({ pins: [km(0), km(10)] }), ...fields };
  return offerFormSchema(HOST, hostedAt, NOW).safeParse(form);
}

test('an earlier ride goes through the form unchanged', () => {
  const offer = {
    pins: [km(0), km(4), km(10)],
    departAt: SUNDAY,
    vehicleType: 'car',
    seatsTotal: 1,
    fareTotal: 0,
    womenOnly: true,
  };

  expect(submit(toOfferForm(offer)).data).toEqual([offer]);
});

test('an untouched fare is 40 and 25 a kilometre', () => {
  expect(submit({}).data).toMatchObject([{ fareTotal: 290 }]);
});

test('a via stop takes its place in the order of travel', () => {
  expect(withVia(km(0), [km(2), km(8)], km(10), km(5))).toEqual([km(2), km(5), km(8)]);
});

test('a repeat is one ride on each chosen day that has none', () => {
  const { data } = submit({ departAt: SUNDAY, weekdays: [0, 1, 2] }, [SUNDAY + DAY_MS]);

  expect(data.map(({ departAt }) => departAt)).toEqual([SUNDAY, SUNDAY + 2 * DAY_MS]);
});

test('a ride for now is not repeated, whatever days were chosen before', () => {
  expect(submit({ departAt: null, weekdays: [0, 1] }).data).toHaveLength(1);
});

test.each([
  ['place_missing', 'from', { from: null }],
  ['route_too_short', 'to', { to: km(0) }],
  ['departure_passed', 'departAt', { departAt: NOW - HOUR_MS }],
  ['beyond_free_limit', 'departAt', { departAt: NOW + 8 * DAY_MS }],
  ['no_day_to_repeat', 'weekdays', { departAt: SUNDAY, weekdays: [] }],
])('%s is shown at the field %s', (message, field, fields) => {
  expect(submit(fields).error.issues).toMatchObject([{ path: [field], message }]);
});
