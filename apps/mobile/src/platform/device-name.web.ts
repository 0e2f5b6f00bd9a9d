import { osName } from "expo-device";

// In this order, since each browser also claims to be the ones after it.
const BROWSERS = [
    ["Edg", "Edge"],
    ["OPR/", "Opera"],
    ["Firefox/", "Firefox"],
    ["Chrome/", "Chrome"],
    ["Safari/", "Safari"],
] as const;

const browser = BROWSERS.find(([token]) => navigator.userAgent.includes(token));

export const deviceName = `${browser?.[1] ?? "Browser"} (${osName ?? "web"})`;
