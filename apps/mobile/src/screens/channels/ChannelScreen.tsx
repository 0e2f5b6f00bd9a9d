import type { Channel } from "@ems/client";

import { type ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
    Button,
    EmptyState,
    Hero,
    IconButton,
    type IconName,
    Screen,
    Sheet,
    Touchable,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { size } from "../../theme";
import { Status } from "../charters/Status";
import { useLeave } from "../charters/useLeave";
import { ChannelTitle } from "./ChannelIdentity";
import { Feed } from "./feed/Feed";
import { type ChannelScreenProps } from "./useChannel";
import { type OpenChannel, WithChannel } from "./WithChannel";

interface Arrival {
    /** The user has just made this channel. */
    isNew?: boolean | undefined;
    postId?: string | undefined;
}

type Outside = Exclude<Channel["standing"], "member">;

const OUTSIDE_ICONS: Record<Outside, IconName> = {
    banned: "ban-outline",
    declined: "close-circle-outline",
    deleted: "trash-outline",
    left: "exit-outline",
    removed: "person-remove-outline",
    requested: "hourglass-outline",
    taken_down: "flag-outline",
};

export function ChannelScreen({
    route,
}: ChannelScreenProps<Arrival>): ReactElement {
    const { channelId, ...arrival } = route.params;
    return (
        <WithChannel channelId={channelId}>
            {(open) => <OpenedChannel {...open} {...arrival} key={channelId} />}
        </WithChannel>
    );
}

function OpenedChannel({
    channel,
    charter,
    chat,
    isNew,
    postId,
}: Arrival & OpenChannel): ReactElement {
    const t = useT();
    const stack = useStack();
    const { id: channelId, standing } = channel;

    const openInfo = () => {
        stack.navigate("ChannelInfo", { channelId });
    };

    if (standing !== "member" && !chat.lastMessage)
        return (
            <ShutOut channel={channel} charter={charter} standing={standing} />
        );
    return (
        <Screen
            actions={
                <>
                    <IconButton
                        icon="search"
                        label={t("channels.search.title")}
                        onPress={() => {
                            stack.navigate("ChannelSearch", { channelId });
                        }}
                    />
                    <IconButton
                        icon="information-circle-outline"
                        label={t("channels.info.title")}
                        onPress={openInfo}
                    />
                </>
            }
            banner={
                <Status charter={charter} offline={t("channels.offline")} />
            }
            scroll={false}
            title={
                <Touchable onPress={openInfo} style={styles.title}>
                    <ChannelTitle channel={channel} />
                </Touchable>
            }
        >
            <Feed
                channel={channel}
                charter={charter}
                chat={chat}
                postId={postId}
            />
            {isNew && (
                <RecoveryPrompt
                    onClose={() => {
                        stack.setParams({ isNew: false });
                    }}
                />
            )}
        </Screen>
    );
}

function RecoveryPrompt({ onClose }: { onClose: () => void }): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <Sheet onClose={onClose} title={t("channels.recovery.ready")}>
            <Hero
                body={t("channels.recovery.body")}
                icon="key-outline"
                modest
                title={t("channels.recovery.title")}
            />
            <Button
                label={t("channels.recovery.action")}
                onPress={() => {
                    onClose();
                    stack.navigate("RecoveryCode");
                }}
            />
            <Button
                label={t("channels.recovery.later")}
                onPress={onClose}
                variant="quiet"
            />
        </Sheet>
    );
}

/** Why the user is not in the channel, when there are no posts left to show. */
function ShutOut({
    channel,
    charter,
    standing,
}: Omit<OpenChannel, "chat"> & { standing: Outside }): ReactElement {
    const t = useT();
    const leave = useLeave(charter);
    return (
        <Screen
            footer={
                <Button
                    busy={leave.pending}
                    label={leave.label}
                    onPress={leave.run}
                    variant="outline"
                />
            }
            title={<ChannelTitle channel={channel} />}
        >
            <EmptyState
                body={t(`channels.standing.${standing}.body`)}
                icon={OUTSIDE_ICONS[standing]}
                title={t(`channels.standing.${standing}.title`)}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { justifyContent: "center", minHeight: size.target },
});
