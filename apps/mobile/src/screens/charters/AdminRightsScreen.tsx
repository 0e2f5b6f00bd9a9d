import {
    type AdminSummary,
    type Profile,
    type Right,
    ROLE_PRESETS,
} from "@ems/client";
import { intersection, xor } from "es-toolkit";
import { type ReactElement, useState } from "react";

import {
    Button,
    type IconName,
    Identity,
    Loaded,
    Screen,
    Section,
    Segmented,
    SettingsRow,
    SwitchRow,
    Tag,
    useConfirm,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { useExitAfterSave } from "../../lib/useExitAfterSave";
import { useStack } from "../../navigation/useStack";
import { usePersonAvatar } from "./PersonRow";
import { useAdmins, useCharterAction, useKeyConsent } from "./queries";
import { presetOf, PRESETS, RIGHTS_IN } from "./rights";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

interface Target {
    memberKey: string;
    profile: null | Profile;
}

const ICONS: Record<Right, IconName> = {
    appoint: "shield-checkmark-outline",
    delete: "trash-outline",
    edit: "pencil-outline",
    manage: "people-outline",
    post: "megaphone-outline",
    settings: "settings-outline",
};

/** Changes an admin's rights, or gives a member their first. */
export function AdminRightsScreen({
    route,
}: CharterScreenProps<Target>): ReactElement {
    const { conversationId, ...target } = route.params;
    return (
        <WithCharter
            conversationId={conversationId}
            needs={{ type: "readLog" }}
        >
            {(charter) => <AdminRights charter={charter} target={target} />}
        </WithCharter>
    );
}

function AdminRights({
    charter,
    target,
}: {
    charter: Charter;
    target: Target;
}): ReactElement {
    const t = useT();
    const admins = useAdmins(charter);
    if (!admins.data)
        return (
            <Screen title={t("charters.rights.title")}>
                <Loaded query={admins}>{() => null}</Loaded>
            </Screen>
        );
    const admin = admins.data.find(
        ({ memberKey }) => memberKey === target.memberKey,
    );
    return <RightsForm admin={admin} charter={charter} target={target} />;
}

function RightsForm({
    admin,
    charter,
    target,
}: {
    admin: AdminSummary | undefined;
    charter: Charter;
    target: Target;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const { exit, isSaved } = useExitAfterSave();
    const toast = useToast();
    const confirm = useConfirm();
    const withConsent = useKeyConsent();
    const avatar = usePersonAvatar(target);
    const { can, id, kind, roles } = charter;
    const { memberKey, profile } = target;
    const mayGive = (rights: readonly Right[]) =>
        can({ rights, target: memberKey, type: "setRole" });
    const { offered, usual } = RIGHTS_IN[kind];
    const initial = intersection(
        admin?.rights ?? usual.filter((right) => mayGive([right])),
        offered,
    );
    const [chosen, setChosen] = useState<readonly Right[]>();
    const rights = chosen ?? initial;
    const changed = xor(rights, initial).length > 0;
    useDiscardGuard(changed && !isSaved);
    const editable = mayGive([]);
    const presets = PRESETS.filter((preset) => mayGive(ROLE_PRESETS[preset]));
    const ending = admin?.isYou ? "resign" : "dismiss";

    const save = useCharterAction(charter, async (next: readonly Right[]) => {
        const losesLinks =
            admin?.rights.includes("manage") &&
            !next.includes("manage") &&
            charter.visibility === "private";
        const warnings = [
            next.length === 0 &&
                t(`charters.${kind}.${ending}`, { name: avatar.name }),
            losesLinks && t("charters.rights.losesLinks"),
        ].filter(Boolean);
        const action = t(
            next.length === 0 ? `charters.rights.${ending}` : "common.save",
        );
        if (
            warnings.length > 0 &&
            !(await confirm({
                action,
                body: warnings.join(" "),
                danger: true,
                title: t("charters.rights.confirm", { name: avatar.name }),
            }))
        )
            return;
        const done = await withConsent(avatar.name, (consent) =>
            !admin && profile
                ? roles.appoint(id, profile.id, next, consent)
                : roles.setRights(id, target, next, consent),
        );
        if (!done) return;
        toast(t("common.saved"));
        // Resigning has already closed this screen and the list behind it.
        if (admin?.isYou && next.length === 0) stack.pop(2);
        else
            exit(() => {
                stack.goBack();
            });
    });

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                editable && (
                    <Button
                        busy={save.pending}
                        disabled={admin ? !changed : rights.length === 0}
                        label={t(
                            admin ? "common.save" : "charters.rights.appoint",
                        )}
                        onPress={() => {
                            save.run(rights);
                        }}
                    />
                )
            }
            title={t("charters.rights.title")}
        >
            <Identity
                {...avatar}
                detail={profile ? `@${profile.handle}` : undefined}
                tag={
                    admin && (
                        <Tag
                            label={t(
                                admin.isOwner
                                    ? "charters.role.owner"
                                    : "charters.role.admin",
                            )}
                        />
                    )
                }
            />
            {kind === "channel" && presets.length > 1 && (
                <Segmented
                    label={t("charters.rights.preset")}
                    onChange={(preset) => {
                        setChosen(ROLE_PRESETS[preset]);
                    }}
                    options={presets.map((value) => ({
                        label: t(`charters.role.${value}`),
                        value,
                    }))}
                    value={presetOf(rights)}
                />
            )}
            <Section
                label={t("charters.rights.label")}
                note={
                    mayGive(offered)
                        ? undefined
                        : t(
                              `charters.rights.${admin?.isOwner ? "ownerNote" : editable ? "partNote" : "fixedNote"}`,
                          )
                }
            >
                {offered.map((right) => (
                    <SwitchRow
                        disabled={!mayGive([right])}
                        icon={ICONS[right]}
                        key={right}
                        label={t(`charters.${kind}.rights.${right}`)}
                        onChange={() => {
                            setChosen(xor(rights, [right]));
                        }}
                        value={rights.includes(right)}
                    />
                ))}
            </Section>
            {admin && editable && (
                <SettingsRow
                    danger
                    disabled={save.pending}
                    icon="person-remove-outline"
                    label={t(`charters.rights.${ending}`)}
                    onPress={() => {
                        save.run([]);
                    }}
                />
            )}
        </Screen>
    );
}
