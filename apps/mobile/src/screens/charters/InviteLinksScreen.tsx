import type { InviteLink } from "@ems/client";

import { partition } from "es-toolkit";
import { type ReactElement } from "react";

import {
    Button,
    EmptyState,
    Loaded,
    Screen,
    Section,
    SettingsRow,
    Sheet,
    Tag,
    Text,
    useConfirm,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { useCharterAction, useLinks } from "./queries";
import { ShareLink } from "./ShareLink";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

interface Shown {
    /** The link whose sheet is open. */
    linkKey?: string | undefined;
}

export function InviteLinksScreen({
    route,
}: CharterScreenProps<Shown>): ReactElement {
    const { conversationId, linkKey } = route.params;
    return (
        <WithCharter conversationId={conversationId} needs={{ type: "manage" }}>
            {(charter) => <InviteLinks charter={charter} linkKey={linkKey} />}
        </WithCharter>
    );
}

function InviteLinks({
    charter,
    linkKey,
}: Shown & { charter: Charter }): ReactElement {
    const t = useT();
    const stack = useStack();
    const { id } = charter;
    const links = useLinks(charter);
    const [active, ended] = partition(
        links.data ?? [],
        ({ status }) => status === "active",
    );
    const shown = active.find(({ key }) => key === linkKey);
    const show = (key: string | undefined) => () => {
        stack.setParams({ linkKey: key });
    };

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                <Button
                    label={t("charters.links.new")}
                    onPress={() => {
                        stack.navigate("NewInvite", { conversationId: id });
                    }}
                />
            }
            title={t("charters.links.title")}
        >
            <Loaded query={links}>
                {(all) =>
                    all.length === 0 && (
                        <EmptyState
                            body={t("charters.links.empty.body")}
                            icon="link-outline"
                            title={t("charters.links.empty.title")}
                        />
                    )
                }
            </Loaded>
            {active.length > 0 && (
                <Section label={t("charters.links.active")}>
                    {active.map((link) => (
                        <LinkRow
                            key={link.key}
                            link={link}
                            onPress={show(link.key)}
                        />
                    ))}
                </Section>
            )}
            {ended.length > 0 && (
                <Section label={t("charters.links.ended")}>
                    {ended.map((link) => (
                        <LinkRow key={link.key} link={link} />
                    ))}
                </Section>
            )}
            {shown && (
                <LinkSheet
                    charter={charter}
                    link={shown}
                    onClose={show(undefined)}
                />
            )}
        </Screen>
    );
}

function LinkRow({
    link,
    onPress,
}: {
    link: InviteLink;
    onPress?: () => void;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const { approval, expiresAt, maxUses, name, status, uses } = link;
    const isActive = status === "active";
    const used =
        maxUses === null
            ? t("charters.links.uses", { count: uses })
            : t("charters.links.usesOf", { limit: maxUses, uses });
    const terms = approval
        ? `${used} · ${t("charters.links.needsApproval")}`
        : used;
    const expiry =
        expiresAt === null
            ? t("charters.links.lasting")
            : t("charters.links.expires", { time: format.dateTime(expiresAt) });
    return (
        <SettingsRow
            help={isActive ? `${terms}\n${expiry}` : used}
            icon={isActive ? "link-outline" : "unlink-outline"}
            label={name}
            onPress={onPress}
            trailing={
                isActive ? undefined : (
                    <Tag
                        label={t(`charters.links.status.${status}`)}
                        tone="secondary"
                    />
                )
            }
        />
    );
}

function LinkSheet({
    charter,
    link,
    onClose,
}: {
    charter: Charter;
    link: InviteLink;
    onClose: () => void;
}): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const { approval, key, name, url } = link;
    const revoke = useCharterAction(charter, async () => {
        const sure = await confirm({
            action: t("charters.links.revoke.action"),
            body: t("charters.links.revoke.body"),
            danger: true,
            title: t("charters.links.revoke.title", { name }),
        });
        if (!sure) return;
        await charter.invites.revoke(charter.id, key);
        onClose();
    });
    return (
        <Sheet onClose={onClose} title={name}>
            {url === undefined ? (
                <Text tone="secondary">{t("charters.links.notYours")}</Text>
            ) : (
                <ShareLink
                    note={t(
                        approval
                            ? "charters.links.approvalNote"
                            : "charters.links.openNote",
                    )}
                    url={url}
                />
            )}
            <Button
                busy={revoke.pending}
                label={t("charters.links.revoke.label")}
                onPress={revoke.run}
                variant="danger"
            />
        </Sheet>
    );
}
