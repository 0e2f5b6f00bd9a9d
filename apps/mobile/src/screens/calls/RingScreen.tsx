import type { LiveCall } from "@ems/client";
import type { ReactElement } from "react";

import { noop } from "es-toolkit";

import { useClient } from "../../app/hooks";
import { Text } from "../../components";
import { useT } from "../../i18n";
import { Control } from "./Control";
import { Portrait, Stage } from "./Stage";
import { useCallee } from "./useCallee";

export function RingScreen({
    conversationId,
    live: { status, video },
}: {
    conversationId: string;
    live: LiveCall;
}): ReactElement {
    const t = useT();
    const { calls } = useClient();
    const callee = useCallee(conversationId);
    const what = t(
        `calls.incoming.${status.isGroup ? "group" : "direct"}.${video ? "video" : "voice"}`,
    );
    const answer = (withVideo: boolean) => () => {
        calls.start(conversationId, { video: withVideo });
    };

    return (
        <Stage
            controls={
                <>
                    <Control
                        fill="end"
                        icon="call"
                        label={t("calls.decline")}
                        onPress={() => {
                            calls.decline();
                        }}
                    />
                    {video && (
                        <Control
                            icon="videocam-off-outline"
                            label={t("calls.voiceOnly")}
                            onPress={answer(false)}
                        />
                    )}
                    <Control
                        fill="accept"
                        icon={video ? "videocam" : "call"}
                        label={t("calls.answer")}
                        onPress={answer(video)}
                    />
                </>
            }
            label={t("calls.incoming.any")}
            // A stray key must not turn a caller away.
            onLeave={noop}
        >
            <Portrait avatar={callee}>
                <Text centered role="alert" tone="secondary" variant="message">
                    {what}
                </Text>
            </Portrait>
        </Stage>
    );
}
