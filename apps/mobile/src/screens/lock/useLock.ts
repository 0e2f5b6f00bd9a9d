import type { Lock, LockMethod, LockState } from "@ems/client";

import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Sensor } from "../../platform/sensor";

import { useClient } from "../../app/hooks";
import { type IconName } from "../../components";
import { useT } from "../../i18n";
import { findSensor } from "../../platform/biometrics";

const SENSOR_ICONS: Partial<Record<Sensor, IconName>> = {
    face: "scan-outline",
    faceId: "scan-outline",
};

export function useLock(): LockState & { lock: Lock; method: LockMethod } {
    const { lock } = useClient();
    const state = useStore(lock.state);
    return {
        ...state,
        lock,
        method: state.digits === undefined ? "passcode" : "pin",
    };
}

/** `isThere` is undefined until the system has answered. */
export function useSensor(): {
    icon: IconName;
    isThere: boolean | undefined;
    name: string;
} {
    const t = useT();
    const [found, setFound] = useState<{ sensor?: Sensor | undefined }>();

    useEffect(() => {
        findSensor().then(
            (sensor) => {
                setFound({ sensor });
            },
            () => {
                setFound({});
            },
        );
    }, []);

    const sensor = found?.sensor ?? "biometrics";
    return {
        icon: SENSOR_ICONS[sensor] ?? "finger-print",
        isThere: found && found.sensor !== undefined,
        name: t(`lock.sensors.${sensor}`),
    };
}
