import type { ReactElement } from "react";

import { Button, Loaded, Screen, Section, SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { PersonRow } from "./PersonRow";
import { useAdmins, useCharterAction } from "./queries";
import { Status } from "./Status";
import {
    type Charter,
    type CharterScreenProps,
    SOMEONE_ELSE,
} from "./useCharter";
import { WithCharter } from "./WithCharter";

export function AdminsScreen({ route }: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "readLog" }}>
            {(charter) => <Admins charter={charter} />}
        </WithCharter>
    );
}

function Admins({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const stack = useStack();
    const { can, id: conversationId, roles } = charter;
    const admins = useAdmins(charter);
    const withdraw = useCharterAction(charter, () =>
        roles.withdrawOffer(conversationId),
    );
    const choose = (role: "admin" | "owner") => () => {
        stack.navigate("ChooseMember", { conversationId, role });
    };

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                can({ rights: [], target: SOMEONE_ELSE, type: "setRole" }) && (
                    <Button
                        label={t("charters.admins.add")}
                        onPress={choose("admin")}
                    />
                )
            }
            title={t("charters.admins.title")}
        >
            <Loaded query={admins}>
                {(all) => (
                    <>
                        <Section note={t("charters.admins.note")}>
                            {all.map((admin) => (
                                <PersonRow
                                    key={admin.memberKey}
                                    note={
                                        admin.isHeir
                                            ? t("charters.ownership.pending")
                                            : admin.isYou
                                              ? t("common.you")
                                              : undefined
                                    }
                                    onPress={() => {
                                        stack.navigate("AdminRights", {
                                            conversationId,
                                            memberKey: admin.memberKey,
                                            profile: admin.profile,
                                        });
                                    }}
                                    person={admin}
                                />
                            ))}
                        </Section>
                        {can({
                            target: SOMEONE_ELSE,
                            type: "offerOwnership",
                        }) && (
                            <Section label={t("charters.ownership.title")}>
                                {charter.ownership === "offered-to-another" ? (
                                    <SettingsRow
                                        disabled={withdraw.pending}
                                        help={t(
                                            "charters.ownership.withdrawHelp",
                                        )}
                                        icon="arrow-undo-outline"
                                        label={t("charters.ownership.withdraw")}
                                        onPress={withdraw.run}
                                    />
                                ) : (
                                    <SettingsRow
                                        help={t(
                                            "charters.ownership.transferHelp",
                                        )}
                                        icon="swap-horizontal"
                                        label={t("charters.ownership.transfer")}
                                        onPress={choose("owner")}
                                    />
                                )}
                            </Section>
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
