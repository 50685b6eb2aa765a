import { randomUUID } from 'node:crypto';

import { recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createRider } from '@/dev/seed/riders';
import { Refusal } from '@/domain/refusal';
import { createCrashlyticsReporter } from '@/services/crashlytics-reporter';
import { reportFailure } from '@/services/failures';
import { silentCrashReporter } from '@/test/support/crash-reporter';
import { expectText, expectTextToGo, tap } from '@/test/support/gestures';
import { openApp } from '@/test/support/phone';

// The app's real routes, and two more under a ride.
jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext({
    appDir: './app',
    overrides: {
      'ride/[id]/blank': () => null,
      'ride/[id]/broken': () => {
        throw new Error('No seat for Nusrat at 01812-345678');
      },
    },
  }),
}));

// Like the real one, this installs a handler for uncaught errors as it starts.
const mockCrashlyticsHandler = jest.fn();
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => globalThis.ErrorUtils.setGlobalHandler(mockCrashlyticsHandler),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

const RIDE_ID = randomUUID();
const { report } = silentCrashReporter;

async function openAsNusrat(href = null) {
  await openApp(await createRider({ name: 'Nusrat Jahan' }), href);
}

describe('a screen that crashes', () => {
  let reactsLog;
  beforeEach(async () => {
    reactsLog = jest.spyOn(console, 'error').mockImplementation(() => {});
    await openAsNusrat(`/ride/${RIDE_ID}/broken`);
    await expectText('This screen stopped working');
    await waitFor(() => expect(report).toHaveBeenCalled());
  });
  afterEach(() => reactsLog.mockRestore());

  test('is reported without the phone number or the name in its message', () => {
    const [error] = report.mock.lastCall;

    expect(error.message).toBe('No seat for [name] at [number]');
    expect(error.stack).not.toMatch(/Nusrat|345678/);
  });

  test('is reported once, with its ride', () => {
    expect(report.mock.calls).toEqual([[expect.any(Error), RIDE_ID]]);
  });

  test('offers a way back to Home', async () => {
    await tap('Back to Home');

    await expectTextToGo('This screen stopped working');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('still lets her call 999', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await tap('Call 999');

    await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:999'));
  });
});

describe('a failure', () => {
  test.each([
    ['a call’s request', { rideId: RIDE_ID, riderId: 'someone' }],
    ['a listener’s key', `rides/${RIDE_ID}/seats?all`],
  ])('carries the ride in %s', async (_, subject) => {
    await openAsNusrat();

    reportFailure(new Error('Broken'), subject);

    expect(report).toHaveBeenCalledWith(expect.any(Error), RIDE_ID);
  });

  test('that names no ride carries the one on screen', async () => {
    await openAsNusrat(`/ride/${RIDE_ID}/blank`);

    reportFailure(new Error('Broken'));

    expect(report).toHaveBeenCalledWith(expect.any(Error), RIDE_ID);
  });

  test('is reported without its cause', async () => {
    await openAsNusrat();

    reportFailure(new Error('Broken', { cause: { phone: '+8801812345678' } }));

    expect(report.mock.lastCall[0].cause).toBeUndefined();
  });

  test.each(['ride_full', 'unreachable'])('is not reported when it is %s', async (reason) => {
    await openAsNusrat();

    reportFailure(new Refusal(reason));

    expect(report).not.toHaveBeenCalled();
  });
});

describe('Crashlytics', () => {
  test('is given a report with its ride', () => {
    const error = new Error('Broken');

    createCrashlyticsReporter().report(error, RIDE_ID);

    expect(setAttribute.mock.lastCall.slice(1)).toEqual(['rideId', RIDE_ID]);
    expect(recordError.mock.lastCall[1]).toBe(error);
  });

  test.each([
    ['error', new Error('Cannot dial +8801812345678')],
    ['string', 'Cannot dial +8801812345678'],
  ])('sees an uncaught %s only after it is scrubbed', (_, thrown) => {
    createCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(thrown, true);

    expect(mockCrashlyticsHandler).toHaveBeenLastCalledWith(
      new Error('Cannot dial [number]'),
      true,
    );
  });
});
