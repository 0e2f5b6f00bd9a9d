import type { Message } from "@ems/client";

import { type ReactElement, useCallback } from "react";
import { StyleSheet } from "react-native";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    Button,
    EmptyState,
    IconButton,
    Identity,
    Screen,
    Touchable,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAvatars } from "../../lib/useAvatars";
import { useStack } from "../../navigation/useStack";
import { size } from "../../theme";
import { CallButtons } from "../calls/CallButtons";
import { JoinBanner } from "../calls/JoinBanner";
import { Status } from "../charters/Status";
import { useLeave } from "../charters/useLeave";
import { ChatThread } from "../chats/ChatThread";
import { BottomBar } from "../chats/timeline";
import { useIsTyping } from "../chats/useChat";
import { headcount } from "./GroupIdentity";
import { useAuthors } from "./useGroup";
import { type OpenGroup, WithGroup } from "./WithGroup";

interface Arrival {
    messageId: string | undefined;
}

export function GroupScreen({
    groupId,
    messageId,
}: Arrival & { groupId: string }): ReactElement {
    return (
        <WithGroup groupId={groupId}>
            {(open) => <GroupChat {...open} messageId={messageId} />}
        </WithGroup>
    );
}

function GroupChat({
    charter,
    chat,
    group,
    messageId,
}: Arrival & OpenGroup): ReactElement {
    const t = useT();
    const stack = useStack();
    const format = useFormat();
    const { chats } = useMessenger();
    const account = useOwnAccount();
    const { ofChat, ofPerson } = useAvatars();
    const profileOf = useAuthors();
    const leave = useLeave(charter);
    const {
        can,
        id: groupId,
        memberCount,
        moderates,
        standing,
        visibility,
    } = group;
    const isTyping = useIsTyping(groupId);
    const isMember = standing === "member";
    const summary = [
        t(`channels.visibility.${visibility}`),
        isMember && headcount(t, format, memberCount),
    ];

    const authorOf = useCallback(
        ({ authorId: id }: Message) =>
            ofPerson(
                id === account.id
                    ? account
                    : (profileOf(id) ?? {
                          avatarId: null,
                          displayName: null,
                          id,
                      }),
            ),
        [account, ofPerson, profileOf],
    );
    const openInfo = () => {
        stack.navigate("GroupInfo", { groupId });
    };
    const invitation = can({ type: "manage" }) &&
        memberCount === 1 && {
            action: {
                label: t("groups.add.title"),
                onPress() {
                    stack.navigate("AddMembers", { conversationId: groupId });
                },
            },
        };

    return (
        <Screen
            actions={
                <>
                    {isMember && <CallButtons chatId={groupId} />}
                    <IconButton
                        icon="information-circle-outline"
                        label={t("chats.info.title")}
                        onPress={openInfo}
                    />
                </>
            }
            banner={
                <>
                    <Status charter={charter} offline={t("common.offline")} />
                    {isMember && <JoinBanner chatId={groupId} />}
                </>
            }
            scroll={false}
            title={
                <Touchable onPress={openInfo} style={styles.title}>
                    <Identity
                        {...ofChat(chat)}
                        compact
                        detail={
                            isTyping
                                ? t("groups.typing")
                                : summary.filter(Boolean).join(" · ")
                        }
                        detailIcon={
                            visibility === "private" && !isTyping
                                ? "lock-closed"
                                : undefined
                        }
                    />
                </Touchable>
            }
        >
            <ChatThread
                authorOf={authorOf}
                barrier={
                    isMember ? undefined : (
                        <BottomBar text={t(`groups.standing.${standing}`)}>
                            {can({ type: "leave" }) && (
                                <Button
                                    busy={leave.pending}
                                    compact
                                    label={leave.label}
                                    onPress={leave.run}
                                    variant="outline"
                                />
                            )}
                        </BottomBar>
                    )
                }
                chatId={groupId}
                empty={
                    <EmptyState
                        {...invitation}
                        body={t(`groups.first.${visibility}`)}
                        icon="people-outline"
                        title={t(
                            isMember ? "chats.first.title" : "chats.noMessages",
                        )}
                    />
                }
                messageId={messageId}
                moderates={moderates}
                onTyping={() => {
                    chats.typing.announce(groupId);
                }}
                ownId={account.id}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { justifyContent: "center", minHeight: size.target },
});
