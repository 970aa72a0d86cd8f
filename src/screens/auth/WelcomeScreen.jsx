import { useNavigation } from "@react-navigation/native";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { ScreenLayout } from "#blocks/layout/ScreenLayout";
import { Button } from "#components/buttons/Button";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { WaveIllustration } from "#components/illustrations/WaveIllustration";
import { AppText } from "#components/texts/AppText";
import { ROUTES } from "#constants/routes";
import { useAccountState } from "#hooks/auth/useAccount";

// The height that the header, the texts and the buttons take together.
const CONTENT_HEIGHT = 540;
const MIN_ILLUSTRATION_HEIGHT = 96;

export function WelcomeScreen() {
  const { t } = useTranslation("auth");
  const navigation = useNavigation();
  const { isForced } = useAccountState();
  const { height } = useWindowDimensions();

  return (
    <ScreenLayout>
      {isForced && <Notice message={t("welcome.signedOut")} />}
      <WaveIllustration
        height={Math.max(height - CONTENT_HEIGHT, MIN_ILLUSTRATION_HEIGHT)}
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
  introduction: { flexGrow: 1, justifyContent: "center" },
});
