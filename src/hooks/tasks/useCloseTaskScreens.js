import { CommonActions, useNavigation } from "@react-navigation/native";

import { getSeriesId } from "#domain/tasks/taskSeries";

/** Returns a function that closes both the page and the editor of a task. */
export function useCloseTaskScreens() {
  const navigation = useNavigation();
  return ({ seriesId }) =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ params }) => getSeriesId(params?.taskId) !== seriesId,
      );
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
}
