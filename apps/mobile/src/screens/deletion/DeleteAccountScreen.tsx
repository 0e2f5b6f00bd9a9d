import type { Concern } from "@ems/client";

import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import {
    ActionSheet,
    Button,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
    useConfirm,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useOnline } from "../../lib/useOnline";
import { useChat } from "../chats/useChat";
import { useOpenChat } from "../chats/useOpenChat";
import { useAsOwner } from "../lock/owner";

const ICONS = {
    "admin-role": "key-outline",
    balance: "wallet-outline",
    channel: "megaphone-outline",
    group: "people-outline",
    "mini-app": "apps-outline",
} as const;

const OUTCOMES = [
    ["server", "cloud-offline-outline"],
    ["device", "phone-portrait-outline"],
    ["others", "chatbubbles-outline"],
] as const;

export function DeleteAccountScreen(): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const asOwner = useAsOwner();
    const isOnline = useOnline();
    const { deletion } = useMessenger();
    const query = useQuery({
        // Asked again on coming back from handing something over.
        enabled: useIsFocused(),
        gcTime: 0,
        queryFn: () => deletion.concerns(),
        queryKey: ["deletion-concerns"],
        staleTime: 0,
    });
    const isClear = query.data?.every(({ blocks }) => !blocks) ?? false;

    const remove = useAction(async () => {
        const sure = await confirm({
            action: t("me.deletion.confirm.action"),
            body: t("me.deletion.confirm.body"),
            danger: true,
            title: t("me.deletion.confirm.title"),
        });
        if (sure) await asOwner(() => deletion.deleteAccount());
    });

    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            footer={
                <Button
                    busy={remove.pending}
                    disabled={!isClear || !isOnline}
                    label={t("me.deletion.action")}
                    onPress={remove.run}
                    variant="danger"
                />
            }
            title={t("me.deletion.title")}
        >
            <Loaded query={query}>
                {(concerns) => (
                    <>
                        {!isClear && (
                            <Section
                                label={t("me.deletion.first.label")}
                                note={t("me.deletion.first.note")}
                            >
                                {concerns
                                    .filter(({ blocks }) => blocks)
                                    .map((concern) => (
                                        <OwnedRow
                                            concern={concern}
                                            key={concern.id}
                                            onDeleted={query.refetch}
                                        />
                                    ))}
                            </Section>
                        )}
                        <Section label={t("me.deletion.outcome")}>
                            {OUTCOMES.map(([name, icon]) => (
                                <SettingsRow
                                    help={t(
                                        `me.deletion.outcomes.${name}.help`,
                                    )}
                                    icon={icon}
                                    key={name}
                                    label={t(
                                        `me.deletion.outcomes.${name}.label`,
                                    )}
                                />
                            ))}
                            {concerns
                                .filter(({ blocks }) => !blocks)
                                .map(({ id, kind, name }) => (
                                    <SettingsRow
                                        help={t(`me.deletion.kinds.${kind}`)}
                                        icon={ICONS[kind]}
                                        key={id}
                                        label={name}
                                    />
                                ))}
                        </Section>
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

function OwnedRow({
    concern,
    onDeleted,
}: {
    concern: Concern;
    onDeleted: () => Promise<unknown>;
}): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const openChat = useOpenChat();
    const { deletion } = useMessenger();
    const chat = useChat(concern.id);
    const [choosing, setChoosing] = useState(false);
    const name = concern.name || t("chats.unknownName");
    const remove = useAction(async () => {
        const sure = await confirm({
            action: t("me.deletion.owned.delete"),
            body: t("me.deletion.owned.body"),
            danger: true,
            title: t("me.deletion.owned.title", { name }),
        });
        if (!sure) return;
        await deletion.deleteOwned(concern.id);
        await onDeleted();
    });

    return (
        <>
            <SettingsRow
                danger
                help={t(`me.deletion.kinds.${concern.kind}`)}
                icon={ICONS[concern.kind]}
                label={name}
                onPress={() => {
                    setChoosing(true);
                }}
            />
            {choosing && (
                <ActionSheet
                    actions={[
                        chat !== undefined && {
                            icon: "swap-horizontal-outline",
                            label: t("me.deletion.owned.handOver"),
                            onPress() {
                                openChat(chat);
                            },
                        },
                        {
                            danger: true,
                            icon: "trash-outline",
                            label: t("me.deletion.owned.delete"),
                            onPress: remove.run,
                        },
                    ]}
                    onClose={() => {
                        setChoosing(false);
                    }}
                    title={name}
                />
            )}
        </>
    );
}
