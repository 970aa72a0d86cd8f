import { noop } from "es-toolkit";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ErrorNotice } from "#blocks/forms/ErrorNotice";
import { Button } from "#components/buttons/Button";
import { Card } from "#components/containers/Card";
import { Row } from "#components/containers/Row";
import { Stack } from "#components/containers/Stack";
import { useToast } from "#components/feedback/Toast";
import { ListRow } from "#components/lists/ListRow";
import { useUserSettings } from "#hooks/app/useSettings";
import { useSetAppLockEnabled } from "#hooks/lock/useAppLock";

/** Offers the app lock until the user has answered. */
export function AppLockOfferCard() {
  const { t } = useTranslation("settings");
  const showToast = useToast();
  const [{ hasAnsweredAppLockOffer }, updateSettings] = useUserSettings();
  const setEnabled = useSetAppLockEnabled({
    onSuccess(isConfirmed) {
      if (isConfirmed) {
        showToast({ message: t("lock.offer.accepted") });
      }
    },
  });

  function handleDecline() {
    // After a failed write, the offer returns at the next launch.
    updateSettings({ hasAnsweredAppLockOffer: true }).catch(noop);
    showToast({ message: t("lock.offer.declined") });
  }

  if (hasAnsweredAppLockOffer) {
    return null;
  }
  return (
    <Card>
      <Stack>
        <ListRow
          icon={Lock}
          label={t("lock.offer.title")}
          description={t("lock.offer.message")}
        />
        <ErrorNotice error={setEnabled.error} />
        <Row wrap>
          <Button
            label={t("lock.offer.accept")}
            variant="secondary"
            isBusy={setEnabled.isPending}
            onPress={() => setEnabled.mutate(true)}
            style={styles.button}
          />
          <Button
            label={t("lock.offer.decline")}
            variant="text"
            onPress={handleDecline}
            style={styles.button}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
