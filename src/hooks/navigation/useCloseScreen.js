import {
  CommonActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useCallback } from "react";

import { ROUTES } from "#constants/routes";

function removeRoutesFrom(state, routeKey) {
  const firstIndex = state.routes.findIndex(({ key }) => key === routeKey);
  // A screen stays mounted, without a route, during its closing transition.
  const routes = state.routes.filter(
    ({ name }, index) =>
      firstIndex === -1 || index < firstIndex || name === ROUTES.CRISIS,
  );
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/**
 * Returns a function that closes the calling screen, and all above it but
 * Crisis. After an await, `goBack` would close whichever screen is on top.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(
    () => navigation.dispatch((state) => removeRoutesFrom(state, key)),
    [navigation, key],
  );
}
