/** Maps `EXPO_PUBLIC_FIREBASE_*` variables to createFirebaseClient's options. */
export function readFirebaseSettings(variables) {
  const missingNames = Object.keys(variables).filter(
    (name) => !variables[name],
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(", ")}. See .env.example.`,
    );
  }
  return {
    config: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsRegion: variables.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
  };
}
