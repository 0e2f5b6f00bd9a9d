/** A phone asks for its server, offering the one that the build was given. */
export const defaultServer = {
    isFixed: false,
    url: process.env.EXPO_PUBLIC_SERVER_URL ?? "",
};
