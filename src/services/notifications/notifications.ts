import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import { logFailure } from '@/utils/log';
import { type Message, type Target, targetSchema } from './types';

const CHANNEL = 'results';

const makeChannel = async () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('queue.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** Asks for permission, where the system still allows the question. The queue works either way. */
export async function askToNotify(): Promise<void> {
  try {
    // Android 13 shows its question only once the app has a channel.
    await makeChannel();
    // Android reports "denied" even before the first question, so the status tells nothing.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  } catch (error) {
    logFailure('ask to notify', error);
  }
}

/** Shows a system notification where that is allowed. Never throws. */
export async function notify({ title, body, target }: Message): Promise<void> {
  try {
    if (!(await Notifications.getPermissionsAsync()).granted) return;
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: target.projectId,
      content: { title, body, data: target },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  } catch (error) {
    logFailure('notify', error);
  }
}

/** Reports taps on notifications, the one that launched the app included. */
export function onNotificationTap(open: (target: Target) => void): () => void {
  // While the app is in front a toast gives the news, so the notification only joins the list.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  function handle(response: Notifications.NotificationResponse | null) {
    const target = targetSchema.safeParse(response?.notification.request.content.data).data;
    if (!target) return;
    Notifications.clearLastNotificationResponse();
    open(target);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
