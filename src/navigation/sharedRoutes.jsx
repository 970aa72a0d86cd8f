import { ROUTES } from "#constants/routes";
import { ChatScreen } from "#screens/chat/ChatScreen";
import { ImageViewerScreen } from "#screens/chat/ImageViewerScreen";
import { SettingsScreen } from "#screens/settings/SettingsScreen";

/** The root stack's screens that both roles have. */
export const SHARED_SCREENS = {
  [ROUTES.CHAT]: ChatScreen,
  [ROUTES.IMAGE_VIEWER]: ImageViewerScreen,
  [ROUTES.SETTINGS]: SettingsScreen,
};
