import { act } from "@testing-library/react-native";

import { ROUTES } from "#constants/routes";
import { CLIENT_SCREENS } from "#navigation/clientRoutes";
import { THERAPIST_SCREENS } from "#navigation/therapistRoutes";

import { AppProviders } from "../../../src/AppProviders.jsx";
import { launchApp } from "./launchApp.jsx";

/** Returns the services of a launched or rendered `app`. */
export function getAppServices(app) {
  return app.UNSAFE_getByType(AppProviders).props.services;
}

/** Opens the stack route `routeName` in the launched `app` of a signed-in user. */
export function openRoute(app, routeName, params) {
  const { role } = getAppServices(app).account.store.getState().userServices;
  const screens = role === "client" ? CLIENT_SCREENS : THERAPIST_SCREENS;
  const { navigation } = app.UNSAFE_getByType(screens[ROUTES.MAIN]).props;
  act(() => navigation.navigate(routeName, params));
}

/** Launches the app of `account`, and opens `routeName` without the screens that lead to it. */
export async function launchRoute(account, routeName, params) {
  const app = await launchApp({ account });
  openRoute(app, routeName, params);
  return app;
}
