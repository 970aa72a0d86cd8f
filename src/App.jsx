import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { CrashFallback } from "#blocks/layout/CrashFallback";
import { RootNavigator } from "#navigation/RootNavigator";
import { createAppServices } from "#services/app/createAppServices";
import { fontAssets } from "#styles/fonts";

import { AppProviders } from "./AppProviders.jsx";

/** An entry point hands in the Firebase client and the device's adapters. */
export function App({ firebase, adapters }) {
  const [services] = useState(() => createAppServices({ firebase, adapters }));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    services.account.start();
    return () => {
      services.account.stop();
    };
  }, [services]);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <ErrorBoundary
        FallbackComponent={CrashFallback}
        onError={(error) => adapters.reportError("app.render", error)}
      >
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
