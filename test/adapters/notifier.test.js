// expo-notifications' own JavaScript runs here; its native modules are mocks.
import { DeviceEventEmitter, Platform } from "react-native";

import { createNotifier } from "#adapters/notifier";

import { notificationModule } from "../fakes/notificationModule.js";

jest.mock("expo-modules-core", () => ({
  ...jest.requireActual("expo-modules-core"),
  requireNativeModule: (name) =>
    name === "ExpoGo"
      ? null
      : require("../fakes/notificationModule.js").notificationModule,
}));

// Jest resolves the iOS files, where this function does nothing.
jest.mock("expo-notifications/build/setNotificationChannelAsync", () =>
  require("expo-notifications/build/setNotificationChannelAsync.android"),
);

const FIRE_AT = "2099-02-01T08:00:00.000Z";
const TARGET = { kind: "task", taskId: "walk" };
// Android serializes a request's `data` as JSON.
const REQUEST = {
  identifier: "walk",
  content: {
    title: "Take a walk",
    dataString: JSON.stringify({ fireAt: FIRE_AT, target: TARGET }),
  },
};
const RESPONSE = { notification: { request: REQUEST } };

test("schedules a date trigger on the reminders channel, under the task's id", async () => {
  await createNotifier().schedule("walk", FIRE_AT, "Take a walk", TARGET);

  expect(notificationModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    "walk",
    {
      title: "Take a walk",
      sound: true,
      data: { fireAt: FIRE_AT, target: TARGET },
    },
    { type: "date", timestamp: Date.parse(FIRE_AT), channelId: "reminders" },
  );
});

test("skips a time in the past", async () => {
  await createNotifier().schedule("walk", "2020-01-01T08:00:00.000Z", "Walk");

  expect(notificationModule.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("lists the pending requests as reminders", async () => {
  notificationModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    REQUEST,
  ]);

  expect(await createNotifier().listPending()).toEqual([
    { id: "walk", fireAt: FIRE_AT, title: "Take a walk", target: TARGET },
  ]);
});

test("lists the delivered reminders, without Android's group summary", async () => {
  notificationModule.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: "summary", content: { title: null } } },
    { request: REQUEST },
  ]);

  expect(await createNotifier().listDelivered()).toEqual([
    { id: "walk", fireAt: FIRE_AT, title: "Take a walk", target: TARGET },
  ]);
});

test("dismisses by id", async () => {
  await createNotifier().dismiss("walk");

  expect(notificationModule.dismissNotificationAsync).toHaveBeenCalledWith(
    "walk",
  );
});

test("cancels by id", async () => {
  await createNotifier().cancel("walk");

  expect(
    notificationModule.cancelScheduledNotificationAsync,
  ).toHaveBeenCalledWith("walk");
});

test("cancelAll also removes the delivered notifications and the last tap", async () => {
  await createNotifier().cancelAll();

  expect(
    notificationModule.cancelAllScheduledNotificationsAsync,
  ).toHaveBeenCalled();
  expect(notificationModule.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(notificationModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test("creates the reminders channel on Android", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  await createNotifier().createChannel("Herinneringen");
  platform.restore();

  expect(notificationModule.setNotificationChannelAsync).toHaveBeenCalledWith(
    "reminders",
    expect.objectContaining({ name: "Herinneringen" }),
  );
});

test.each([
  ["granted", true, "granted"],
  ["undetermined", true, "undetermined"],
  ["denied", true, "undetermined"],
  ["denied", false, "denied"],
])(
  "status %s with canAskAgain %s is %s",
  async (status, canAskAgain, expected) => {
    notificationModule.getPermissionsAsync.mockResolvedValue({
      status,
      canAskAgain,
    });

    expect(await createNotifier().permission()).toBe(expected);
  },
);

test("a refusal counts as denied, although Android would ask again", async () => {
  notificationModule.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    canAskAgain: true,
  });
  const notifier = createNotifier();

  await notifier.requestPermission();
  await notifier.requestPermission();

  expect(notificationModule.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await notifier.permission()).toBe("denied");
});

test("shows a notification that arrives in the foreground", async () => {
  createNotifier();
  const behavior = new Promise((resolve) => {
    notificationModule.handleNotificationAsync.mockImplementationOnce(
      (_id, value) => resolve(value),
    );
  });

  DeviceEventEmitter.emit("onHandleNotification", { id: "walk", ...RESPONSE });

  expect(await behavior).toMatchObject({ shouldShowBanner: true });
});

test("reports the tap that launched the app, and clears it", () => {
  notificationModule.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const onTap = jest.fn();

  const unsubscribe = createNotifier().subscribeToTaps(onTap);
  unsubscribe();

  expect(onTap.mock.calls).toEqual([[TARGET]]);
  expect(notificationModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test("reports taps until the subscription ends", () => {
  const onTap = jest.fn();
  const unsubscribe = createNotifier().subscribeToTaps(onTap);

  DeviceEventEmitter.emit("onDidReceiveNotificationResponse", RESPONSE);
  unsubscribe();
  DeviceEventEmitter.emit("onDidReceiveNotificationResponse", RESPONSE);

  expect(onTap.mock.calls).toEqual([[TARGET]]);
});
