import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Notice } from "#components/feedback/Notice";
import { useDamageReport } from "#hooks/app/useDamageReport";
import { spacing } from "#styles/tokens";

/** Says what may be missing after a stored value was quarantined. */
export function DamageNotice() {
  const { t } = useTranslation("layout");
  const { lossKinds, dismiss } = useDamageReport();

  if (lossKinds.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      title={t("damage.title")}
      message={lossKinds.map((kind) => t(`damage.losses.${kind}`)).join(" ")}
      actionLabel={t("damage.dismiss")}
      onActionPress={() => dismiss()}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
