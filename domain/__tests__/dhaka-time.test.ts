import { execFileSync } from 'node:child_process';

import { atTimeOf, formatClock, formatDate, startOfDhakaDay } from '../dhaka-time';

const inDhaka = (wallClock) => Date.parse(`${wallClock}+06:00`);

test.each([
  ['00:05', '12:05 AM', 'রাত ১২:০৫'],
  ['05:30', '5:30 AM', 'ভোর ৫:৩০'],
  ['08:30', '8:30 AM', 'সকাল ৮:৩০'],
  ['12:00', '12:00 PM', 'দুপুর ১২:০০'],
  ['18:45', '6:45 PM', 'সন্ধ্যা ৬:৪৫'],
])('%s in Dhaka reads "%s" and "%s"', (time, english, bangla) => {
  const at = inDhaka(`2027-01-10T${time}`);

  expect([formatClock(at, 'en'), formatClock(at, 'bn')]).toEqual([english, bangla]);
});

test('a Bangla date has Bangla words and digits', () => {
  const date = formatDate(inDhaka('2027-03-14T08:30'), 'bn');

  expect(date).toBe('রবি, ১৪ মার্চ');
});

test.each(['00:00', '05:59', '23:59'])('the day of %s starts at Dhaka’s midnight', (time) => {
  expect(startOfDhakaDay(inDhaka(`2027-01-10T${time}`))).toBe(inDhaka('2027-01-10T00:00'));
});

test('a time of day can be moved to another day', () => {
  const moved = atTimeOf(inDhaka('2027-01-12T23:00'), inDhaka('2027-01-10T05:30'));

  expect(moved).toBe(inDhaka('2027-01-12T05:30'));
});

// Jest cannot change the zone of its own process. 02:30 on this day does not exist in Los Angeles.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a process in %s shows Dhaka’s time',
  (TZ) => {
    const script = `
    const time = require(${JSON.stringify(require.resolve('../dhaka-time'))});
    const at = ${inDhaka('2027-03-14T02:30')};
    JSON.stringify([time.formatDate(at, 'en'), time.formatClock(at, 'en'), time.startOfDhakaDay(at)]);
  `;

    const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ },
    });

    expect(JSON.parse(printed)).toEqual(['Sun 14 Mar', '2:30 AM', inDhaka('2027-03-14T00:00')]);
  },
);
