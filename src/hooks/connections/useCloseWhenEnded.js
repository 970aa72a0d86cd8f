import {
  CommonActions,
  useNavigation,
  useRoute,
} from "@react-navigation/native";
import { useEffect } from "react";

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

/** Closes the calling screen, and all above it but Crisis, once `hasEnded`. */
export function useCloseWhenEnded(hasEnded) {
  const navigation = useNavigation();
  const { key } = useRoute();

  useEffect(() => {
    if (hasEnded) {
      navigation.dispatch((state) => removeRoutesFrom(state, key));
    }
  }, [hasEnded, navigation, key]);
}
