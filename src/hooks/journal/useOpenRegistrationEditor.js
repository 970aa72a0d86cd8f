import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import { ROUTES } from "#constants/routes";

/** Returns stable functions that open the editor. */
export function useOpenRegistrationEditor() {
  const navigation = useNavigation();
  return useMemo(() => {
    const openEditor = (params) =>
      navigation.navigate(ROUTES.REGISTRATION_EDITOR, params);
    return {
      openNewRegistration: () => openEditor({}),
      openWithFields: (initialFields) => openEditor({ initialFields }),
      openThoughtRecord: ({ id }) =>
        openEditor({ registrationId: id, opensThoughtRecord: true }),
      openRegistration: ({ id }) => openEditor({ registrationId: id }),
    };
  }, [navigation]);
}
