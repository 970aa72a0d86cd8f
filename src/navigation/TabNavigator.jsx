import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { NumberConflictSheet } from "#blocks/crisis/NumberConflictSheet";
import { Touchable } from "#components/buttons/Touchable";
import { Icon } from "#components/icons/Icon";
import { CountBadge } from "#components/labels/CountBadge";
import { AppText } from "#components/texts/AppText";
import { useUnreadCount } from "#hooks/connections/useConnections";
import { useProfileLanguageSync } from "#hooks/account/useProfileLanguageSync";
import { useReminders } from "#hooks/reminders/useReminders";
import { radii, spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const Tabs = createBottomTabNavigator();

const TabButton = memo(function TabButton({
  tab,
  routeKey,
  navigation,
  isSelected,
  unreadCount,
}) {
  const { t } = useTranslation("layout");
  const { colors } = useTheme();
  const label = t(`tabs.${tab.name}`);

  function handlePress() {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: "tabPress",
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(tab.name);
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={
        unreadCount ? t("unread", { count: unreadCount }) : undefined
      }
      onPress={handlePress}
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
});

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
          routeKey={state.routes[index].key}
          navigation={navigation}
          isSelected={index === state.index}
          unreadCount={tab.hasUnreadBadge ? unreadCount : 0}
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
    <>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(barProps) => <TabBar tabs={tabs} {...barProps} />}
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <NumberConflictSheet />
    </>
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
  badge: { position: "absolute", right: 0, top: -4 },
});
