import { ROUTES } from "#constants/routes";
import { ChatScreen } from "#screens/chat/ChatScreen";
import { ImageViewerScreen } from "#screens/chat/ImageViewerScreen";
import { ConnectionSessionsScreen } from "#screens/sessions/ConnectionSessionsScreen";
import { SessionRoomScreen } from "#screens/sessions/SessionRoomScreen";
import { SettingsScreen } from "#screens/settings/SettingsScreen";

/** The root stack's screens that both roles have. */
export const SHARED_SCREENS = {
  [ROUTES.CHAT]: ChatScreen,
  [ROUTES.IMAGE_VIEWER]: ImageViewerScreen,
  [ROUTES.CONNECTION_SESSIONS]: ConnectionSessionsScreen,
  [ROUTES.SESSION_ROOM]: SessionRoomScreen,
  [ROUTES.SETTINGS]: SettingsScreen,
};
