import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "#components/buttons/IconButton";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { AppText } from "#components/texts/AppText";
import { spacing } from "#styles/tokens";

/** One line of the notice list. With `onPress` it is a button named by `title`. */
export function NoticeRow({
  icon,
  color = "primary",
  title,
  description,
  onPress,
  onDismiss,
}) {
  const { t } = useTranslation("notices");
  const content = (
    <>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="labelStrong" color={onPress ? color : "text"}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="bodySmall">{description}</AppText>
        ) : null}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={description}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          color="secondaryText"
          label={t("dismiss", { title })}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", paddingRight: spacing.xs },
  content: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
