import type { MemberSummary } from "@ems/client";

import { type ReactElement, useState } from "react";

import type { Charter } from "./useCharter";

import {
    Button,
    Section,
    SettingsRow,
    Sheet,
    SwitchRow,
    Text,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { useCharterAction } from "./queries";
import { KeyProgress } from "./Status";

interface Props {
    charter: Charter;
    member: MemberSummary;
    onClose: () => void;
}

export function MemberMenu({ charter, member, onClose }: Props): ReactElement {
    const t = useT();
    const stack = useStack();
    const [removal, setRemoval] = useState<"ban" | "remove">();
    const { can, id: conversationId } = charter;
    const { memberKey: target, profile, rights } = member;
    const isAdmin = rights.length > 0;

    if (removal)
        return (
            <Removal
                charter={charter}
                member={member}
                onClose={onClose}
                removal={removal}
            />
        );
    return (
        <Sheet onClose={onClose} title={profile.displayName}>
            <Section
                note={
                    isAdmin && !member.isOwner
                        ? t("charters.members.dismissFirst")
                        : undefined
                }
            >
                {(isAdmin || can({ rights: [], target, type: "setRole" })) && (
                    <SettingsRow
                        disabled={member.awaited}
                        help={
                            member.awaited
                                ? t("charters.members.awaited")
                                : undefined
                        }
                        icon="shield-checkmark-outline"
                        label={t(
                            isAdmin
                                ? "charters.rights.title"
                                : "charters.rights.appoint",
                        )}
                        onPress={() => {
                            onClose();
                            stack.navigate("AdminRights", {
                                conversationId,
                                memberKey: target,
                                profile,
                            });
                        }}
                    />
                )}
                {can({ target, type: "remove" }) &&
                    (["remove", "ban"] as const).map((way) => (
                        <SettingsRow
                            danger
                            help={t(`charters.${way}.help`)}
                            icon={
                                way === "ban"
                                    ? "ban-outline"
                                    : "person-remove-outline"
                            }
                            key={way}
                            label={t(`charters.${way}.action`)}
                            onPress={() => {
                                setRemoval(way);
                            }}
                        />
                    ))}
            </Section>
        </Sheet>
    );
}

function Removal({
    charter,
    member,
    onClose,
    removal,
}: Props & { removal: "ban" | "remove" }): ReactElement {
    const t = useT();
    const toast = useToast();
    const [closeLinks, setCloseLinks] = useState(true);
    const { hasLinks, id, kind, members, visibility } = charter;
    const name = member.profile.displayName;
    const remove = useCharterAction(charter, async () => {
        await members.remove(id, member.profile.id, {
            ban: removal === "ban",
            keepLinksOpen: !closeLinks,
        });
        toast(t(`charters.${removal}.done`, { name }));
        onClose();
    });

    return (
        <Sheet
            onClose={onClose}
            title={t(`charters.${removal}.title`, { name })}
        >
            <Text tone="secondary">
                {t(`charters.${kind}.removal.${visibility}`, { name })}
            </Text>
            {visibility === "private" && hasLinks && (
                <>
                    <SwitchRow
                        icon="link-outline"
                        label={t("charters.closeLinks.label")}
                        onChange={setCloseLinks}
                        value={closeLinks}
                    />
                    <Text
                        aria-live="polite"
                        tone={closeLinks ? "secondary" : "danger"}
                        variant="preview"
                    >
                        {t(
                            closeLinks
                                ? "charters.closeLinks.on"
                                : "charters.closeLinks.off",
                            { name },
                        )}
                    </Text>
                </>
            )}
            {remove.pending && charter.rekeying && (
                <KeyProgress {...charter.rekeying} />
            )}
            <Button
                busy={remove.pending}
                label={t(`charters.${removal}.action`)}
                onPress={remove.run}
                variant="danger"
            />
        </Sheet>
    );
}
