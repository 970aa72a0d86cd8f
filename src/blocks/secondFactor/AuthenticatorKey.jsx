import { openURL } from "expo-linking";
import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCopyText } from "#blocks/forms/useCopyText";
import { Button } from "#components/buttons/Button";
import { IconButton } from "#components/buttons/IconButton";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { Notice } from "#components/feedback/Notice";
import { AppText } from "#components/texts/AppText";
import { useReportError } from "#hooks/app/useReportError";

export function AuthenticatorKey({ secret, otpauthUrl }) {
  const { t } = useTranslation("account");
  const reportError = useReportError();
  const copyText = useCopyText(t("common:copied"));
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  function openAuthenticator() {
    openURL(otpauthUrl).catch(() => {
      // The platform's error quotes the URL, which holds the secret.
      reportError("system.openUrl", new Error("Cannot open otpauthUrl"));
      setHasOpenFailed(true);
    });
  }

  return (
    <>
      <Button
        icon={KeyRound}
        label={t("secondFactor.enrolment.open")}
        variant="secondary"
        onPress={openAuthenticator}
      />
      {hasOpenFailed && (
        <Notice tone="danger" message={t("secondFactor.enrolment.noApp")} />
      )}
      <Stack gap="xs">
        <AppText variant="bodySmall" color="secondaryText">
          {t("secondFactor.enrolment.key")}
        </AppText>
        <Row>
          <AppText selectable variant="bodyStrong" style={styles.key}>
            {secret.match(/.{1,4}/g).join(" ")}
          </AppText>
          <IconButton
            icon={Copy}
            label={t("secondFactor.enrolment.copy")}
            onPress={() => copyText(secret)}
          />
        </Row>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, letterSpacing: 1 },
});
