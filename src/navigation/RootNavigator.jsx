import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { omit } from "es-toolkit";
import { useEffect } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { SheetScope } from "#blocks/layout/SheetScope";
import { UserScope } from "#blocks/layout/UserScope";
import { useToast } from "#components/feedback/Toast";
import { ROUTES } from "#constants/routes";
import { useAccountState, useSignOutListener } from "#hooks/account/useAccount";
import { useRestriction } from "#hooks/account/useRestriction";
import { useTimeZoneReload } from "#hooks/navigation/useTimeZoneReload";
import { CLIENT_SCREENS } from "#navigation/clientRoutes";
import { SCREENS_BY_RESTRICTION } from "#navigation/restrictedRoutes";
import { SCREENS_BY_STATUS } from "#navigation/signedOutRoutes";
import { THERAPIST_SCREENS } from "#navigation/therapistRoutes";
import { CrisisScreen } from "#screens/crisis/CrisisScreen";
import { useTheme } from "#styles/useTheme";

const Stack = createStackNavigator();

const SCREENS_BY_ROLE = {
  client: CLIENT_SCREENS,
  therapist: THERAPIST_SCREENS,
};

function renderPublicScreen({ children }) {
  return <SheetScope>{children}</SheetScope>;
}

/**
 * MAIN and CRISIS exist in every account status, so an open Crisis screen stays
 * open, with a way back, while the status changes beneath it.
 */
export function RootNavigator() {
  const { status, userServices, clientServices, nextRoute } = useAccountState();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const showToast = useToast();
  const restriction = useRestriction();
  const screens = userServices
    ? (SCREENS_BY_RESTRICTION[restriction] ??
      SCREENS_BY_ROLE[userServices.role])
    : SCREENS_BY_STATUS[status];

  useEffect(() => {
    if (userServices && nextRoute) {
      const routes = [
        { name: ROUTES.MAIN },
        { name: nextRoute },
        ...navigationRef
          .getRootState()
          .routes.filter(({ name }) => name === ROUTES.CRISIS),
      ];
      navigationRef.reset({ index: routes.length - 1, routes });
    }
  }, [navigationRef, userServices, nextRoute]);

  useTimeZoneReload(navigationRef);

  // A toast can hold the user's text, or an action on their data.
  useSignOutListener(() => showToast(null));

  // MAIN would otherwise retain its tab state for the next user.
  useEffect(() => {
    if (status === "signedOut" && navigationRef.isReady()) {
      const state = navigationRef.getRootState();
      const routes = state.routes.map((route) => omit(route, ["state"]));
      navigationRef.reset({ ...state, routes });
    }
  }, [navigationRef, status]);

  function renderUserScreen({ children }) {
    return (
      <UserScope userServices={userServices} clientServices={clientServices}>
        {children}
      </UserScope>
    );
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...(isMotionReduced && { animation: "none" }),
        }}
      >
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            layout={userServices ? renderUserScreen : renderPublicScreen}
          />
        ))}
        <Stack.Screen name={ROUTES.CRISIS} component={CrisisScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
