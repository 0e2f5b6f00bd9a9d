import { type CallView, SECOND_MS } from "@ems/client";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useClient } from "../../app/hooks";
import { Text } from "../../components";
import { useT } from "../../i18n";
import { Control } from "./Control";
import { Portrait, Stage } from "./Stage";
import { Trouble } from "./Trouble";
import { useCallee } from "./useCallee";
import { useCallStatus } from "./useCallStatus";

const FAREWELL_MS = 1.5 * SECOND_MS;

/** A call that simply finished clears itself. Any other ending waits to be read. */
export function EndedScreen({ call }: { call: CallView }): ReactElement {
    const t = useT();
    const { calls } = useClient();
    const { camera, conversationId, ending } = call;
    const callee = useCallee(conversationId);
    const status = useCallStatus(call);
    const close = () => {
        calls.hangUp();
    };

    useEffect(() => {
        if (ending !== "finished") return;
        const timer = setTimeout(() => {
            calls.hangUp();
        }, FAREWELL_MS);
        return () => {
            clearTimeout(timer);
        };
    }, [calls, ending]);

    return (
        <Stage
            controls={
                ending !== "finished" && (
                    <>
                        <Control
                            icon="close"
                            label={t("common.close")}
                            onPress={close}
                        />
                        <Control
                            fill="accept"
                            icon={camera ? "videocam" : "call"}
                            label={t("calls.again")}
                            onPress={() => {
                                calls.start(conversationId, {
                                    video: !!camera,
                                });
                            }}
                        />
                    </>
                )
            }
            label={t("calls.screen")}
            onLeave={close}
        >
            <Portrait avatar={callee}>
                {typeof ending === "object" ? (
                    <View style={styles.wide}>
                        <Trouble code={ending.failure} />
                    </View>
                ) : (
                    <Text
                        centered
                        role="status"
                        tone="secondary"
                        variant="message"
                    >
                        {status}
                    </Text>
                )}
            </Portrait>
        </Stage>
    );
}

const styles = StyleSheet.create({ wide: { alignSelf: "stretch" } });
