// Expo writes these into the bundle, wherever they are read with a dot.
declare namespace NodeJS {
    interface ProcessEnv {
        EXPO_PUBLIC_SENTRY_DSN?: string;
        EXPO_PUBLIC_SERVER_URL?: string;
    }
}
