import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { PrivacyProvider } from "#blocks/lock/PrivacyProvider";
import { TapGuardProvider } from "#components/buttons/TapGuard";
import { ToastProvider } from "#components/feedback/Toast";
import { AppServicesContext, useAppServices } from "#hooks/app/useAppServices";
import { useDeviceSettings } from "#hooks/app/useSettings";
import {
  FormattersContext,
  useCreateFormatters,
} from "#hooks/locale/useFormatters";
import { useLanguage } from "#hooks/locale/useLanguage";
import { createI18n } from "#locales/createI18n";
import { themes } from "#styles/themes";
import { ThemeContext } from "#styles/useTheme";

function FormattersProvider({ children }) {
  const formatters = useCreateFormatters();
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

function LanguageProvider({ children }) {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersProvider>{children}</FormattersProvider>
    </I18nextProvider>
  );
}

function ThemeProvider({ children }) {
  const [{ themeName }] = useDeviceSettings();
  const systemTheme = useColorScheme() === "dark" ? themes.dark : themes.light;
  const theme = themeName === "system" ? systemTheme : themes[themeName];
  const { setNativeColorScheme } = useAppServices().adapters;

  // Pickers, share sheets and system bars follow the native colour scheme.
  useEffect(() => {
    const colorScheme = theme.isDark ? "dark" : "light";
    setNativeColorScheme(themeName === "system" ? "unspecified" : colorScheme);
  }, [setNativeColorScheme, themeName, theme.isDark]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}

export function AppProviders({ services, children }) {
  const { clock, timeouts } = services.adapters;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <LanguageProvider>
                <ThemeProvider>
                  <PrivacyProvider>
                    <ToastProvider clock={clock} timeouts={timeouts}>
                      <TapGuardProvider clock={clock} timeouts={timeouts}>
                        {children}
                      </TapGuardProvider>
                    </ToastProvider>
                  </PrivacyProvider>
                </ThemeProvider>
              </LanguageProvider>
            </QueryClientProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
