import type { CallView } from "@ems/client";
import type { ReactElement, ReactNode } from "react";

import { chunk } from "es-toolkit";
import { StyleSheet, View } from "react-native";

import type { TileProps } from "./Tile";

import { useOwnAccount } from "../../app/hooks";
import { useT } from "../../i18n";
import { useAvatars } from "../../lib/useAvatars";
import { space } from "../../theme";
import { Tile } from "./Tile";

interface Props {
    call: CallView;
    /** Fills the stage while there are no tiles. */
    children: ReactNode;
}

/** One or two other people fill the stage, with your own picture inset. More share it with you, two to a row. */
export function Grid({ call, children }: Props): ReactElement {
    const t = useT();
    const { ofPerson } = useAvatars();
    const own: TileProps = {
        avatar: ofPerson(useOwnAccount()),
        label: t("calls.you"),
        mirrored: call.camera === "front",
        muted: call.muted,
        video: call.ownVideo,
    };
    const others = call.participants.map(
        ({ deviceId, muted, profile, status, video }) => {
            const avatar = ofPerson(
                profile ?? { avatarId: null, displayName: null, id: deviceId },
            );
            const note =
                status === "connected" ? undefined : t(`calls.phase.${status}`);
            return (
                <Tile
                    avatar={avatar}
                    isAlone={call.participants.length === 1}
                    key={deviceId}
                    label={avatar.name}
                    muted={muted}
                    note={note}
                    video={video}
                />
            );
        },
    );

    if (others.length <= 2) {
        return (
            <View style={styles.stage}>
                {hasTiles(call) ? others : children}
                {own.video && (
                    <View style={styles.inset}>
                        <Tile {...own} isInset />
                    </View>
                )}
            </View>
        );
    }
    return (
        <View style={styles.stage}>
            {chunk([...others, <Tile {...own} key="own" />], 2).map(
                (row, index) => (
                    <View key={index} style={styles.row}>
                        {row}
                    </View>
                ),
            )}
        </View>
    );
}

/** In a group, a tile is needed to say who is there. */
export function hasTiles({ conversationId, participants }: CallView): boolean {
    return participants.some(
        ({ profile, video }) =>
            video !== undefined || profile?.id !== conversationId,
    );
}

const styles = StyleSheet.create({
    inset: {
        bottom: space.lg,
        height: 136,
        position: "absolute",
        right: space.lg,
        width: 102,
    },
    row: { flex: 1, flexDirection: "row", gap: space.sm },
    stage: { flex: 1, gap: space.sm, padding: space.sm },
});
