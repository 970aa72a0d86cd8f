import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "reminders";

/** Android shows no permission prompt until a channel exists. */
async function createChannel(name) {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
  }
}

/** Replaces a pending notification with the same `id`. Skips a past `fireAt`. */
async function schedule(id, fireAt, title, target) {
  const date = new Date(fireAt);
  if (date <= new Date()) {
    return;
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS lists a date trigger as an interval, so `data` keeps the instant.
    content: { title, sound: true, data: { fireAt, target } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    },
  });
}

function convertToReminder({ identifier, content: { title, data } }) {
  return { id: identifier, fireAt: data.fireAt, title, target: data.target };
}

async function listPending() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(convertToReminder);
}

async function listDelivered() {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  const requests = notifications.map(({ request }) => request);
  // Android also lists the summary with which it groups an app's notifications.
  return requests
    .filter(({ content }) => content.data?.target)
    .map(convertToReminder);
}

/** Also removes the delivered notifications, and a tap that is not handled yet. */
async function cancelAll() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

/** Calls `onTap(target)` once for each tap, also the one that launched the app. */
function subscribeToTaps(onTap) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data.target);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Returns the Notifier that uses the phone's local notifications. */
export function createNotifier() {
  let hasPrompted = false;

  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** Resolves with "granted", "denied" or "undetermined". */
  async function permission() {
    // From Android 13, `status` is "denied" even before the first prompt.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === "granted") {
      return status;
    }
    return canAskAgain && !hasPrompted ? "undetermined" : "denied";
  }

  /** Shows the system's prompt if the permission is undetermined. */
  async function requestPermission() {
    if ((await permission()) === "undetermined") {
      await Notifications.requestPermissionsAsync();
      hasPrompted = true;
    }
  }

  return {
    schedule,
    cancel: Notifications.cancelScheduledNotificationAsync,
    permission,
    requestPermission,
    createChannel,
    listPending,
    listDelivered,
    dismiss: Notifications.dismissNotificationAsync,
    cancelAll,
    subscribeToTaps,
  };
}
