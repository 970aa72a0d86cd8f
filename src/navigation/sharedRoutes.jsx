import { ROUTES } from "#constants/routes";
import { SettingsScreen } from "#screens/settings/SettingsScreen";

/** The root stack's screens that both roles have. */
export const SHARED_SCREENS = {
  [ROUTES.SETTINGS]: SettingsScreen,
};
