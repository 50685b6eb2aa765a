// Only the production entry imports this file, as expo-notifications throws where its native module is missing.
import * as Notifications from 'expo-notifications';

import type { Notice } from '@/domain/notice';

import type { Push } from './push';

const CHANNEL_ID = 'rides';

/** `Push` with no vendor: the phone's own scheduler shows what the app reads from the inbox. */
export function createLocalPush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register(name) {
      // Android shows its permission prompt only once a channel exists.
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    onMessage(listener) {
      const open = (response: Notifications.NotificationResponse | null): void => {
        const json = response?.notification.request.content.data?.notice;
        if (typeof json !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(JSON.parse(json) as Notice);
      };
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },

    async schedule({ notice, title, body }) {
      const { DATE } = Notifications.SchedulableTriggerInputTypes;
      const atOnce = { channelId: CHANNEL_ID };
      await Notifications.scheduleNotificationAsync({
        identifier: notice.id,
        content: { title, body, data: { notice: JSON.stringify(notice) } },
        trigger: notice.dueAt > Date.now() ? { ...atOnce, type: DATE, date: notice.dueAt } : atOnce,
      });
    },

    async withdrawAllBut(noticeIds) {
      const waiting = await Notifications.getAllScheduledNotificationsAsync();
      await Promise.all(
        waiting
          .filter(({ identifier }) => !noticeIds.includes(identifier))
          .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
      );
    },
  };
}
