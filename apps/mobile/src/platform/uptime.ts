import type { Uptime } from "@ems/client/platform";

import { getUptimeAsync } from "expo-device";

export async function uptime(): Promise<Uptime> {
    return { ms: await getUptimeAsync(), source: "system" };
}
