import { isEqual } from "es-toolkit";
import { FirebaseError } from "firebase/app";
import { AppState } from "react-native";
import isLowerVersion from "semver/functions/lt";
import { createStore } from "zustand/vanilla";

import { AppError } from "#domain/common/errors";
import { fetchDocument } from "#services/firebase/fetchDocuments";
import { createScheduler } from "#services/sync/createScheduler";

const CONFIG_PATH = "config/app";
const STORAGE_KEY = "appConfig";

/**
 * Reads the public document `config/app` at launch, after a reconnect and on
 * each return to the foreground, and stores its last copy. The state of `store`
 * is `{ config, isUpdateRequired }`.
 */
export function createAppConfigService({ firebase, adapters, deviceStorage }) {
  const { appVersion, timeouts, reportError } = adapters;
  const store = createStore(() => ({ config: {}, isUpdateRequired: false }));
  const scheduler = createScheduler({
    ...adapters,
    name: "appConfig",
    runTask: refreshConfig,
  });
  let appStateSubscription = null;
  // The signal of the last successful read. Going offline aborts it.
  let readSignal = null;

  const isCurrent = () => readSignal !== null && !readSignal.aborted;

  function invalidate() {
    readSignal = null;
  }

  /** Resolves once the config was read since the last reconnect or `invalidate`. */
  async function waitUntilCurrent() {
    if (!isCurrent() && !(await scheduler.requestRun())) {
      throw (
        scheduler.store.getState().error ??
        new FirebaseError("cancelled", `The read of ${CONFIG_PATH} was aborted`)
      );
    }
  }

  function setConfig(config) {
    const minimumAppVersion = config.minimumAppVersion ?? appVersion;
    store.setState({
      config,
      isUpdateRequired: isLowerVersion(appVersion, minimumAppVersion),
    });
  }

  async function refreshConfig(signal) {
    if (isCurrent()) {
      return;
    }
    const document = await fetchDocument(
      { app: firebase.app, timeouts, signal },
      CONFIG_PATH,
    );
    const config = document ?? {};
    readSignal = signal;
    if (!isEqual(config, store.getState().config)) {
      setConfig(config);
      await deviceStorage
        .setItem(STORAGE_KEY, config)
        .catch((error) => reportError("storage.writeAppConfig", error));
    }
  }

  /** Never rejects: the server holds this data, so the launch can continue. */
  function load() {
    return deviceStorage
      .getItem(STORAGE_KEY)
      .then((config) => setConfig(config ?? {}))
      .catch((error) => reportError("storage.readAppConfig", error));
  }

  function start() {
    appStateSubscription ??= AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        invalidate();
        scheduler.requestRun();
      }
    });
    scheduler.start();
  }

  function stop() {
    appStateSubscription?.remove();
    appStateSubscription = null;
    return scheduler.stop();
  }

  function assertMinimumVersion() {
    if (store.getState().isUpdateRequired) {
      throw new AppError(
        "update-required",
        `appVersion ${appVersion} is below minimumAppVersion`,
      );
    }
  }

  return {
    store,
    load,
    start,
    stop,
    invalidate,
    waitUntilCurrent,
    assertMinimumVersion,
  };
}
