import { waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { db } from '@/dev/functions/dev-server';
import { setGatewayFault, textsSentTo } from '@/dev/functions/sms-outbox';
import { paths } from '@/domain/paths';

import { composer } from '../support/devices/telephony';
import { expectText, tap } from '../support/gestures';
import { AMMU, openLiveTrip } from '../support/live-trip';
import { setNetwork } from '../support/phone';
import { storedIn } from '../support/stored';

async function openShareSheet() {
  await openLiveTrip();
  await tap('Share trip');
}

test('one tap texts the link to the trusted contact', async () => {
  await openShareSheet();

  await tap('Text it to Ammu');

  await expectText('The link was sent by SMS.');
  expect(await textsSentTo(db, AMMU)).toEqual([expect.stringMatching(/^http\S+\?t=\w{32} Joya/)]);
});

test('the composer takes over when the gateway refuses the link', async () => {
  await setGatewayFault(db, AMMU, 'refuse');
  await openShareSheet();

  await tap('Text it to Ammu');

  await expectText(/We couldn’t send the SMS/);
  expect(composer.drafts).toEqual([{ to: [AMMU], text: expect.stringContaining('?t=') }]);
});

test('a link that was already made can be shared again offline', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openShareSheet();
  await tap('Copy link');
  await expectText('The link is copied.');
  const [url] = jest.mocked(setStringAsync).mock.lastCall;
  await setNetwork('offline');

  await tap('Send with another app');

  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(url) }),
  );
});

test('turning the links off deletes them', async () => {
  await openShareSheet();
  await tap('Copy link');
  await expectText('The link is copied.');

  await tap('Turn off my links');

  await expectText('Your links to this trip no longer work.');
  expect(await storedIn(paths.tripShares)).toEqual([]);
});
