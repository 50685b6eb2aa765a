import { PAY_SHARE } from '@/domain/calls/settling';

import { callAs } from '../../seed/call-as';
import { finishedCommute } from '../../seed/commute';
import { storedSeat } from '../../seed/rides';
import type { Scene, Stage } from '../scene';

async function openSettleUp({ cast, open, see }: Stage): Promise<void> {
  await open(`/ride/${await finishedCommute(cast)}/settle`);
  await see('settle.howToPay');
}

export const settlingScenes: Scene[] = [
  { name: 'settle-joiner', as: 'nusrat', play: openSettleUp },
  {
    name: 'settle-offline',
    as: 'nusrat',
    async play(stage) {
      await openSettleUp(stage);
      await stage.goOffline();
      await stage.see('common.offline');
    },
  },
  {
    name: 'settle-transfer',
    as: 'nusrat',
    async play(stage) {
      await openSettleUp(stage);
      await stage.tap('settle.payOnline');
      await stage.see('settle.hostNumber');
    },
  },
  {
    name: 'settle-failed',
    as: 'nusrat',
    async play(stage) {
      await openSettleUp(stage);
      await stage.tap('settle.payOnline');
      await stage.tap('settle.transferFailed');
      await stage.see('settle.stillUnpaid');
    },
  },
  {
    name: 'settle-host',
    as: 'tanvir',
    async play({ cast, open, see }) {
      const rideId = await finishedCommute(cast);
      const { shareAmount: amount } = await storedSeat(rideId, cast.nusrat);
      await callAs(cast.nusrat, PAY_SHARE, { rideId, amount, transactionId: '9F3K2AB7CD' });
      await open(`/ride/${rideId}/settle`);
      await see('settle.received');
    },
  },
  {
    name: 'rate',
    as: 'nusrat',
    async play({ cast, open, page, t }) {
      await open(`/ride/${await finishedCommute(cast)}/rate`);
      await page
        .getByLabel(t('rate.stars', { count: 4 }))
        .first()
        .click();
    },
  },
  {
    name: 'wallet',
    as: 'tanvir',
    async play({ open, see }) {
      await open('/wallet');
      await see('wallet.intro');
    },
  },
];
