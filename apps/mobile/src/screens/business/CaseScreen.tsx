import type { StaticScreenProps } from "@react-navigation/native";

import { type Case, LIMITS } from "@ems/client";
import { noop } from "es-toolkit";
import { type ReactElement, useRef } from "react";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    Button,
    EmptyState,
    Identity,
    OfflineBanner,
    Screen,
    Text,
    useConfirm,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useStack } from "../../navigation/useStack";
import {
    BottomBar,
    Composer,
    type Entry,
    LinkedText,
    MessageRow,
    Ticks,
    Timeline,
    type TimelineHandle,
} from "../chats/timeline";
import { useBot, useCases } from "./queries";

type Line = Case["lines"][number];

export function CaseScreen({
    route,
}: StaticScreenProps<{ customerId: string }>): ReactElement {
    const t = useT();
    const item = useCases().find(
        ({ customerId }) => customerId === route.params.customerId,
    );
    if (item) return <OpenCase item={item} />;
    return (
        <Screen title={t("business.inbox.title")}>
            <EmptyState
                body={t("business.inbox.closed.body")}
                icon="checkmark-done"
                title={t("business.inbox.closed.title")}
            />
        </Screen>
    );
}

function describe({ at, from, id }: Line): Entry {
    return { at, author: from, id };
}

function OpenCase({ item }: { item: Case }): ReactElement {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const { inbox } = useMessenger();
    const timeline = useRef<TimelineHandle>(null);
    const { botId, customerId, handle, lines, name, status } = item;
    const authors = {
        bot: { id: botId, name: useBot().data?.bot?.displayName ?? "" },
        customer: { id: customerId, name },
        operator: useAvatars().ofPerson(useOwnAccount()),
    };
    const takeOver = useAction(() => inbox.takeOver(item));
    const handBack = useAction(async () => {
        const sure = await confirm({
            action: t("business.inbox.handBack.action"),
            body: t("business.inbox.handBack.body", { name }),
            title: t("business.inbox.handBack.title"),
        });
        if (!sure) return;
        await inbox.handBack(item);
        stack.goBack();
    });

    return (
        <Screen
            actions={
                <Button
                    compact
                    label={t("business.inbox.handBack.action")}
                    onPress={handBack.run}
                    variant="outline"
                />
            }
            banner={<OfflineBanner />}
            scroll={false}
            title={
                <Identity {...authors.customer} compact detail={`@${handle}`} />
            }
        >
            <Timeline
                describe={describe}
                items={lines}
                onSeen={noop}
                ref={timeline}
                renderItem={({ at, from, kind, pending, text }, startsRun) => (
                    <MessageRow
                        at={at}
                        author={authors[from]}
                        below={
                            kind !== "text" && (
                                <Text variant="preview">
                                    {t(`business.inbox.${kind}`)}
                                </Text>
                            )
                        }
                        mine={from === "operator"}
                        startsRun={startsRun}
                        status={
                            from === "operator" && (
                                <Ticks state={pending ? "sending" : "sent"} />
                            )
                        }
                    >
                        {text !== "" && (
                            <Text variant="message">
                                <LinkedText text={text} />
                            </Text>
                        )}
                    </MessageRow>
                )}
            />
            {status === "waiting" ? (
                <BottomBar text={t("business.inbox.asked", { name })}>
                    <Button
                        label={t("business.inbox.takeOver")}
                        onPress={takeOver.run}
                    />
                </BottomBar>
            ) : (
                <Composer
                    maxLength={LIMITS.messageLength}
                    onSend={(text) => {
                        timeline.current?.showLatest();
                        return inbox.reply(item, text);
                    }}
                />
            )}
        </Screen>
    );
}
