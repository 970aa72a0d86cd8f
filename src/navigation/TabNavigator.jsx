import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { CountBadge } from "#components/labels/CountBadge";
import { AppText } from "#components/texts/AppText";
import { useUnreadCount } from "#hooks/connections/useConnections";
import { useProfileLanguageSync } from "#hooks/profile/useProfileLanguageSync";
import { useReminders } from "#hooks/reminders/useReminders";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const Tabs = createBottomTabNavigator();

function TabButton({ tab, isSelected, unreadCount, onPress }) {
  const { t } = useTranslation("layout");
  const { colors } = useTheme();
  const label = t(`tabs.${tab.name}`);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={
        unreadCount ? t("unread", { count: unreadCount }) : undefined
      }
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[
          styles.icon,
          isSelected && { backgroundColor: colors.selection },
        ]}
      >
        <Icon
          icon={tab.icon}
          size={22}
          color={isSelected ? "onSelection" : "inputBorder"}
        />
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      </View>
      <AppText
        variant={isSelected ? "captionStrong" : "caption"}
        color={isSelected ? "primary" : "secondaryText"}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function TabBar({ tabs, state, navigation }) {
  const { colors, borderWidth } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.surfaceBorder,
    borderTopWidth: borderWidth,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, themedStyle]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          unreadCount={tab.hasUnreadBadge ? unreadCount : 0}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}

/** Each of `tabs` is `{ name, component, icon, hasUnreadBadge }`. */
export function TabNavigator({ tabs }) {
  useReminders();
  useProfileLanguageSync();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(barProps) => <TabBar tabs={tabs} {...barProps} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row" },
  tab: { alignItems: "center", flex: 1, gap: 2, paddingVertical: 6 },
  icon: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  badge: { left: 32, position: "absolute", top: -4 },
});
