import { useNavigation } from "@react-navigation/native";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { WaveIllustration } from "#components/illustrations/WaveIllustration";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useAccountState } from "#hooks/account/useAccount";

const MIN_ILLUSTRATION_HEIGHT = 96;

export function WelcomeScreen() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { forcedOutUserId, isAccountDeleted } = useAccountState();

  return (
    <ScreenLayout>
      {forcedOutUserId && <Notice message={t("welcome.signedOut")} />}
      {isAccountDeleted && <Notice message={t("welcome.accountDeleted")} />}
      <WaveIllustration
        height={MIN_ILLUSTRATION_HEIGHT}
        style={styles.illustration}
      />
      <Stack gap="sm" style={styles.introduction}>
        <AppText variant="display" align="center">
          {t("appName")}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t("welcome.description")}
        </AppText>
      </Stack>
      <Notice icon={HeartHandshake} message={t("welcome.safetyNotice")} />
      <Stack gap="sm">
        <Button
          label={t("createAccount")}
          onPress={() => navigation.navigate(ROUTES.CREATE_ACCOUNT)}
        />
        <Button
          label={t("signIn")}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.SIGN_IN)}
        />
      </Stack>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 8, maxHeight: 400 },
  introduction: { flexGrow: 1, justifyContent: "center" },
});
