import { estimateFare } from '@/domain/fare';
import type { VehicleType } from '@/domain/ride';
import { USUAL_SEATS } from '@/domain/ride-offer';
import { routeLengthM } from '@/domain/route';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { bookedCommute, finishedCommute } from './commute';
import { seedHelp } from './help';
import { type Cast, createTestLogins, rated } from './logins';
import { seedOperatorWork } from './operator-work';
import { pinAt } from './places';
import { createRider } from './riders';
import { askForSeat, postRide } from './rides';

const CORRIDORS: { host: string; vehicleType: VehicleType; stops: string[] }[] = [
  { host: 'Arif Rahman', vehicleType: 'cng', stops: ['Mirpur 10', 'Agargaon', 'Mohakhali'] },
  { host: 'মিতু আক্তার', vehicleType: 'car', stops: ['Pallabi', 'Agargaon', 'Gulshan 2'] },
  { host: 'Sabbir Khan', vehicleType: 'taxi', stops: ['Mirpur 10', 'Farmgate', 'Motijheel'] },
  { host: 'জাহিদ হাসান', vehicleType: 'car', stops: ['Khilkhet', 'Mohakhali', 'Shahbagh'] },
  { host: 'Priya Saha', vehicleType: 'rickshaw', stops: ['Science Lab', 'Shahbagh'] },
  { host: 'Kamal Mia', vehicleType: 'cng', stops: ['Jatrabari', 'Malibagh', 'Gulshan 1'] },
];

const MINUTES_AHEAD = [10, 55, 100, 145, 24 * 60];

/** Open rides along busy corridors, leaving from now on, and Farhana's women-only ones. */
export async function postOpenRides(cast: Cast, minutesAhead = MINUTES_AHEAD): Promise<void> {
  const hosts = await Promise.all(
    CORRIDORS.map(({ host }, index) =>
      createRider({
        name: host,
        wallet: { provider: 'bkash', number: `0190000001${index}` },
        ...rated(92 + index, 20),
      }),
    ),
  );
  const rides = [
    ...CORRIDORS.map((corridor, index) => ({ ...corridor, host: hosts[index], womenOnly: false })),
    { ...CORRIDORS[0], host: cast.farhana, womenOnly: true },
  ];

  for (const [index, { host, stops, vehicleType, womenOnly }] of rides.entries()) {
    const pins = stops.map((name) => pinAt(name, cast.farhana.locale));
    for (const minutes of minutesAhead) {
      await postRide(host, {
        pins,
        vehicleType,
        womenOnly,
        departAt: Date.now() + (minutes + 2 * index) * MINUTE_MS,
        seatsTotal: USUAL_SEATS[vehicleType],
        fareTotal: estimateFare(routeLengthM(pins)),
      });
    }
  }
}

export async function seedDhaka(): Promise<void> {
  const cast = await createTestLogins('en');
  await finishedCommute(cast, Date.now() - DAY_MS);
  await askForSeat(await bookedCommute(cast), cast.imran);
  await postOpenRides(cast);
  await seedOperatorWork(cast);
  await seedHelp();
}
