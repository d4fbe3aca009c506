/** The bundler replaces each `process.env.EXPO_PUBLIC_` expression with its value from `.env`. */
declare const process: { env: Record<string, string | undefined> };

export function getBuildSettings() {
  return {
    firebaseOptions: {
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    },
    forceLongPolling:
      process.env.EXPO_PUBLIC_FIRESTORE_FORCE_LONG_POLLING === 'true',
    /** Gradle writes the same variable to the Android manifest. */
    hasGoogleMapsKey: Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
  };
}
