import type { ChatSummary } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";

import { chunk } from "es-toolkit";
import { type ReactElement, useCallback } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Banner,
    Button,
    CodeBlock,
    Identity,
    Loaded,
    Screen,
    Text,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useCopy } from "../../lib/useCopy";
import { useLoad } from "../../lib/useLoad";
import { useStack } from "../../navigation/useStack";
import { WithChat } from "./WithChat";

const GROUPS_PER_LINE = 4;

export function SafetyNumberScreen({
    route,
}: StaticScreenProps<{ chatId: string }>): ReactElement {
    // A key that changes while this is open brings a new number.
    return (
        <WithChat chatId={route.params.chatId}>
            {(chat) => (
                <SafetyNumber
                    chat={chat}
                    key={String(chat.safetyNumberChanged)}
                />
            )}
        </WithChat>
    );
}

function SafetyNumber({ chat }: { chat: ChatSummary }): ReactElement {
    const t = useT();
    const copy = useCopy();
    const stack = useStack();
    const toast = useToast();
    const { chats } = useMessenger();
    const person = useAvatars().ofChat(chat);
    const { name } = person;
    const number = useLoad(
        useCallback(() => chats.safetyNumber(chat.id), [chat.id, chats]),
    );
    const { data } = number;
    const accept = useAction(async () => {
        try {
            await data?.accept();
        } catch (error) {
            number.refetch();
            throw error;
        }
        toast(t("chats.safety.accepted"));
        stack.goBack();
    });

    return (
        <Screen
            footer={
                data && (
                    <>
                        {chat.safetyNumberChanged && (
                            <Button
                                busy={accept.pending}
                                label={t("chats.safety.accept")}
                                onPress={accept.run}
                            />
                        )}
                        <Button
                            icon="copy-outline"
                            label={t("common.copy")}
                            onPress={() => {
                                copy(data.groups.join(" "));
                            }}
                            variant={
                                chat.safetyNumberChanged ? "quiet" : "outline"
                            }
                        />
                    </>
                )
            }
            title={t("chats.safety.title")}
        >
            <Identity
                {...person}
                detail={t("chats.encrypted")}
                detailIcon="lock-closed"
            />
            {chat.safetyNumberChanged && (
                <Banner
                    boxed
                    danger
                    icon="warning-outline"
                    text={t("chats.safety.changedWhy", { name })}
                />
            )}
            <Loaded query={number}>
                {({ groups }) => (
                    <CodeBlock
                        text={chunk(groups, GROUPS_PER_LINE)
                            .map((line) => line.join(" "))
                            .join("\n")}
                    />
                )}
            </Loaded>
            <Text tone="secondary">{t("chats.safety.compare", { name })}</Text>
        </Screen>
    );
}
