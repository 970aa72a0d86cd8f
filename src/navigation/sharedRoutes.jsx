import { ROUTES } from "#constants/routes";
import { ChatScreen } from "#screens/chat/ChatScreen";
import { ImageViewerScreen } from "#screens/chat/ImageViewerScreen";
import { SharedProgressScreen } from "#screens/progress/SharedProgressScreen";
import { ConnectionSessionsScreen } from "#screens/sessions/ConnectionSessionsScreen";
import { SessionRoomScreen } from "#screens/sessionRoom/SessionRoomScreen";
import { AboutScreen } from "#screens/settings/AboutScreen";
import { DeleteAccountScreen } from "#screens/account/DeleteAccountScreen";
import { HelpdeskScreen } from "#screens/helpdesk/HelpdeskScreen";
import { PasswordScreen } from "#screens/account/PasswordScreen";
import { PrivacyNoticeScreen } from "#screens/settings/PrivacyNoticeScreen";
import { SettingsScreen } from "#screens/settings/SettingsScreen";

/** The root stack's screens that both roles have. */
export const SHARED_SCREENS = {
  [ROUTES.CHAT]: ChatScreen,
  [ROUTES.IMAGE_VIEWER]: ImageViewerScreen,
  [ROUTES.SHARED_PROGRESS]: SharedProgressScreen,
  [ROUTES.CONNECTION_SESSIONS]: ConnectionSessionsScreen,
  [ROUTES.SESSION_ROOM]: SessionRoomScreen,
  [ROUTES.SETTINGS]: SettingsScreen,
  [ROUTES.PASSWORD]: PasswordScreen,
  [ROUTES.HELPDESK]: HelpdeskScreen,
  [ROUTES.ABOUT]: AboutScreen,
  [ROUTES.PRIVACY_NOTICE]: PrivacyNoticeScreen,
  [ROUTES.DELETE_ACCOUNT]: DeleteAccountScreen,
};
