/** The server that sent the page. Expo's development server is none, so a build can name another. */
export const defaultServer = {
    isFixed: true,
    url: process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin,
};
