import type { Conversation } from "@ems/client";

import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useMessenger } from "../../../app/hooks";
import { Icon, Text, Touchable } from "../../../components";
import { useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { size, space } from "../../../theme";
import { isMuted, MuteSheet } from "../../chats/Mute";
import { BottomBar } from "../../chats/timeline";

/** What a subscriber has in place of a composer. */
export function MuteBar({ chat }: { chat: Conversation }): ReactElement {
    const t = useT();
    const { timeline } = useMessenger();
    const [choosing, setChoosing] = useState(false);
    const unmute = useAction(() => timeline.mute(chat.id, null));
    const muted = isMuted(chat);
    const label = t(muted ? "chats.mute.undo" : "chats.mute.label");
    return (
        <BottomBar>
            <Touchable
                aria-label={label}
                onPress={
                    muted
                        ? unmute.run
                        : () => {
                              setChoosing(true);
                          }
                }
                style={styles.button}
            >
                <Icon
                    name={
                        muted
                            ? "notifications-outline"
                            : "notifications-off-outline"
                    }
                    size={18}
                />
                <Text variant="label">{label}</Text>
            </Touchable>
            {choosing && (
                <MuteSheet
                    chat={chat}
                    onClose={() => {
                        setChoosing(false);
                    }}
                />
            )}
        </BottomBar>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.sm,
        justifyContent: "center",
        minHeight: size.target,
    },
});
