import { act } from "@testing-library/react-native";
import { compact } from "es-toolkit";

import { ROUTES } from "#constants/routes";
import { CLIENT_SCREENS, CLIENT_TABS } from "#navigation/clientRoutes";
import { SCREENS_BY_STATUS } from "#navigation/signedOutRoutes";
import { THERAPIST_SCREENS, THERAPIST_TABS } from "#navigation/therapistRoutes";
import { INITIAL_MAX_COUNT } from "#hooks/query/useGrowingQuery";
import { createConnectionsQuery } from "#services/connections/connectionQueries";
import { createNextSessionsQuery } from "#services/sessions/nextSessionsQuery";
import {
  createCaseloadSessionsQuery,
  createUpcomingSessionsQuery,
} from "#services/sessions/sessionQueries";

import { App } from "../../../src/App.jsx";
import { AppProviders } from "../../../src/AppProviders.jsx";
import { setWaitTimeout, waitUntil } from "../common/waitUntil.js";
import { createOfflineClient } from "../firebase/offlineClient.js";
import { mountElement, unmountElement } from "./appRoot.jsx";
import { OFFLINE_ACCOUNTS } from "./offlineAccounts.js";
import { seedDevice } from "./seedDevice.js";
import { createTestDevice } from "./testDevice.js";
import { createUserActions } from "./userActions.js";

const OFFLINE_TIMEOUT_MS = 3000;

function getRoutes(role) {
  if (role === null) {
    return { screens: SCREENS_BY_STATUS.signedOut, tabs: [] };
  }
  return role === "client"
    ? { screens: CLIENT_SCREENS, tabs: CLIENT_TABS }
    : { screens: THERAPIST_SCREENS, tabs: THERAPIST_TABS };
}

function isTab(role, routeName) {
  return getRoutes(role).tabs.some(({ name }) => name === routeName);
}

/** Call this while the app is still loading. The first tab then does not mount. */
function selectInitialTab(app, tabName) {
  const LoadingScreen = SCREENS_BY_STATUS.loading[ROUTES.MAIN];
  const { navigation } = app.UNSAFE_getByType(LoadingScreen).props;
  act(() => navigation.setParams({ screen: tabName }));
}

async function mountOfflineApp({ device, role }) {
  const { adapters } = device;
  const firebase = await createOfflineClient(device);
  const queries = mountElement(
    device.id,
    <App firebase={firebase} adapters={adapters} />,
  );

  function getAccountState() {
    const { services } = queries.UNSAFE_getByType(AppProviders).props;
    return services.account.store.getState();
  }

  const getUserServices = () => getAccountState().userServices;
  const getClientServices = () => getAccountState().clientServices;

  async function navigate(routeName, params) {
    const { screens } = getRoutes(role);
    const { navigation } = await waitUntil(
      () => queries.UNSAFE_getByType(screens[ROUTES.MAIN]).props,
    );
    if (isTab(role, routeName)) {
      act(() => navigation.popTo(ROUTES.MAIN, { screen: routeName, params }));
    } else if (routeName !== ROUTES.MAIN) {
      act(() => navigation.navigate(routeName, params));
    }
  }

  /** Gives the live query `createQuery(userServices)` a result, as its listener would. */
  function setQueryValue(createQuery, value) {
    const userServices = getUserServices();
    userServices.liveQueries.setValue(
      createQuery(userServices).queryKey,
      value,
    );
  }

  function listRecords(collectionName) {
    const collection = getClientServices().collections[collectionName];
    return compact(collection.getStoredIds().map(collection.getRecord));
  }

  async function close() {
    const { account } = queries.UNSAFE_getByType(AppProviders).props.services;
    unmountElement(device.id);
    await account.stop();
    await firebase.close();
  }

  /** Closes the app, calls `prepareDevice(adapters)`, and launches it again. */
  async function restart({ prepareDevice } = {}) {
    await close();
    prepareDevice?.(adapters);
    return mountOfflineApp({ device, role });
  }

  return {
    ...queries,
    ...createUserActions(queries),
    adapters,
    device,
    firebase,
    getUserServices,
    getClientServices,
    navigate,
    setQueryValue,
    listRecords,
    restart,
  };
}

/**
 * Opens `routeName` in <App> on a seeded, offline phone, without an emulator.
 *
 * @param {string} routeName A stack route or a tab, from ROUTES.
 * @param {object} [options]
 * @param {"client" | "therapist" | null} [options.role] Null is signed out.
 * @param {object} [options.params] The route's parameters.
 * @param {object} [options.records] Synced records; see `seedDevice`.
 * @param {object} [options.profile] Overrides profile fields and preferences.
 * @param {object[]} [options.connections] The result of the connections query.
 * @param {object[]} [options.sessions] The result of the upcoming sessions query.
 * @param {Function} [options.prepareDevice] Gets the adapters before the launch.
 */
export async function renderScreen(
  routeName,
  {
    role = "client",
    params,
    records,
    profile,
    connections = [],
    sessions = [],
    prepareDevice,
  } = {},
) {
  setWaitTimeout(OFFLINE_TIMEOUT_MS);
  const device = createTestDevice();
  device.adapters.connectivity.setOnline(false);
  if (role !== null) {
    const account = OFFLINE_ACCOUNTS[role];
    const connection = connections.find(
      ({ status, clientId }) => status === "active" && clientId === account.id,
    );
    const activeTherapistId = connection?.therapistId ?? null;
    await seedDevice(device, {
      account,
      profile: { activeTherapistId, ...profile },
      records,
    });
  }
  prepareDevice?.(device.adapters);

  const app = await mountOfflineApp({ device, role });
  if (isTab(role, routeName) && !params) {
    selectInitialTab(app, routeName);
  }
  await app.navigate(ROUTES.MAIN);
  if (role !== null) {
    // The tabs are hidden until a therapist's app lock has been answered.
    await app.findAllByRole("tab");
    app.setQueryValue(createConnectionsQuery, connections);
    app.setQueryValue(createUpcomingSessionsQuery, sessions);
    app.setQueryValue(createNextSessionsQuery, sessions);
    app.setQueryValue(
      (services) => createCaseloadSessionsQuery(services, INITIAL_MAX_COUNT),
      sessions,
    );
    for (const { id } of role === "therapist" ? connections : []) {
      app.setQueryValue(
        (services) => createUpcomingSessionsQuery(services, id),
        sessions.filter(({ connectionId }) => connectionId === id),
      );
    }
  }
  await app.navigate(routeName, params);
  return app;
}
