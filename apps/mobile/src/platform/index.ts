import type { Platform } from "@ems/client/platform";

import { deviceName } from "./device-name";
import { network } from "./network";
import { preferences } from "./preferences";
import { primitives } from "./primitives";
import { secrets } from "./secrets";
import { openSocket } from "./socket";
import { sqlite } from "./sqlite";

export const platform: Platform = {
    clock: { now: () => Date.now() },
    crypto: primitives,
    deviceName,
    network,
    openSocket,
    preferences,
    secrets,
    sqlite,
};
