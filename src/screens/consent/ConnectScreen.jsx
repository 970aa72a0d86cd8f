import { useTranslation } from "react-i18next";

import { ConsentStep } from "#blocks/consent/ConsentStep";
import { InviteCodeForm } from "#blocks/consent/InviteCodeForm";
import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { useToast } from "#components/feedback/Toast";
import { ROUTES } from "#constants/routes";
import { useCloseScreen } from "#hooks/navigation/useCloseScreen";

/** Asks for a code and then for consent. With the param `invite`, only the latter. */
export function ConnectScreen({ navigation, route }) {
  const { t } = useTranslation("consent");
  const showToast = useToast();
  const invite = route.params?.invite;
  const closeScreen = useCloseScreen();

  function handleConnected() {
    showToast({ message: t("connect.done", { name: invite.therapistName }) });
    if (navigation.isFocused()) {
      navigation.popTo(ROUTES.MAIN, { screen: ROUTES.THERAPY });
    } else {
      closeScreen();
    }
  }

  if (!invite) {
    return (
      <ScreenLayout title={t("connect.title")}>
        <InviteCodeForm
          onPreview={(preview) => navigation.setParams({ invite: preview })}
        />
        <Button label={t("decline")} variant="text" onPress={closeScreen} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      // Resets the scroll offset for the consent step.
      key={invite.inviteCode}
      title={t("title")}
      subtitle={t("subtitle")}
    >
      <ConsentStep
        invite={invite}
        onConnected={handleConnected}
        onDecline={closeScreen}
      />
    </ScreenLayout>
  );
}
