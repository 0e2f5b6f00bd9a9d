import type { Profile } from "@ems/client";
import type { ReactElement } from "react";

import { useStore } from "zustand";

import { useAvatarUrl, useMessenger, useOwnAccount } from "../../app/hooks";
import {
    Avatar,
    Button,
    ListRow,
    OfflineBanner,
    Screen,
    Section,
    SwitchRow,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

export function PrivacyScreen(): ReactElement {
    const t = useT();
    const { profile } = useMessenger();
    const account = useOwnAccount();
    const blocked = useStore(profile.state, (state) => state.blocked);
    const setReceipts = useAction((readReceipts: boolean) =>
        profile.change({ readReceipts }),
    );

    return (
        <Screen
            banner={<OfflineBanner text={t("me.offline")} />}
            title={t("me.privacy.title")}
        >
            <Section
                label={t("me.privacy.messages")}
                note={t("me.privacy.receiptsNote")}
            >
                <SwitchRow
                    help={t("me.privacy.receiptsHelp")}
                    icon="checkmark-done-outline"
                    label={t("me.privacy.receipts")}
                    onChange={setReceipts.run}
                    value={account.readReceipts}
                />
            </Section>
            <Section
                label={t("me.privacy.blocked")}
                note={t(
                    blocked.length > 0
                        ? "me.privacy.blockedNote"
                        : "me.privacy.noneBlocked",
                )}
            >
                {blocked.map((person) => (
                    <BlockedRow key={person.id} person={person} />
                ))}
            </Section>
        </Screen>
    );
}

function BlockedRow({ person }: { person: Profile }): ReactElement {
    const t = useT();
    const { profile } = useMessenger();
    const unblock = useAction(() => profile.setBlocked(person.id, false));
    return (
        <ListRow
            action={
                <Button
                    accessibleName={t("me.privacy.unblockName", {
                        name: person.displayName,
                    })}
                    busy={unblock.pending}
                    compact
                    label={t("me.privacy.unblock")}
                    onPress={unblock.run}
                    variant="outline"
                />
            }
            leading={
                <Avatar
                    id={person.id}
                    name={person.displayName}
                    uri={useAvatarUrl(person.avatarId)}
                />
            }
            subtitle={`@${person.handle}`}
            title={person.displayName}
        />
    );
}
