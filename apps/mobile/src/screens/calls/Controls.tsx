import type { CallView } from "@ems/client";
import type { ReactElement } from "react";

import { useClient } from "../../app/hooks";
import { useT } from "../../i18n";
import { Control } from "./Control";

export function Controls({
    call: { camera, muted, speaker },
}: {
    call: CallView;
}): ReactElement {
    const t = useT();
    const { calls } = useClient();
    return (
        <>
            <Control
                icon={muted ? "mic-off" : "mic-outline"}
                isOn={muted}
                label={t("calls.control.mute")}
                onPress={() => {
                    calls.setMuted(!muted);
                }}
            />
            <Control
                icon={camera ? "videocam" : "videocam-outline"}
                isOn={camera !== undefined}
                label={t("calls.control.camera")}
                onPress={() => {
                    calls.setCamera(camera ? undefined : "front");
                }}
            />
            <Control
                disabled={!camera}
                icon="camera-reverse-outline"
                label={t("calls.control.flip")}
                onPress={() => {
                    calls.setCamera(camera === "front" ? "back" : "front");
                }}
            />
            <Control
                icon={speaker ? "volume-high" : "volume-medium-outline"}
                isOn={speaker}
                label={t("calls.control.speaker")}
                onPress={() => {
                    calls.setSpeaker(!speaker);
                }}
            />
            <Control
                fill="end"
                icon="call"
                label={t("calls.control.end")}
                onPress={() => {
                    calls.hangUp();
                }}
            />
        </>
    );
}
