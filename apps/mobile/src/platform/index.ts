import type { Platform } from "@ems/client/platform";

import { biometrics } from "./biometrics";
import { rtc } from "./calls/rtc";
import { deviceName } from "./device-name";
import { files } from "./files";
import { network } from "./network";
import { preferences } from "./preferences";
import { presence } from "./presence";
import { primitives } from "./primitives";
import { secrets } from "./secrets";
import { openSocket } from "./socket";
import { sqlite } from "./sqlite";
import { uptime } from "./uptime";

export const platform: Platform = {
    biometrics,
    clock: { now: () => Date.now(), uptime },
    crypto: primitives,
    deviceName,
    files,
    network,
    openSocket,
    preferences,
    presence,
    rtc,
    secrets,
    sqlite,
};
