import type { MemberSummary } from "@ems/client";

import { type ReactElement, useState } from "react";

import {
    Button,
    EmptyState,
    ListControls,
    PagedList,
    Screen,
    SearchField,
    Segmented,
    useToast,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { MemberMenu } from "./MemberMenu";
import { PersonRow } from "./PersonRow";
import { useCharterAction, useMembers } from "./queries";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

interface RowProps {
    charter: Charter;
    member: MemberSummary;
}

type Standing = "banned" | "member";

export function MembersScreen({ route }: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "listMembers" }}>
            {(charter) => <Members charter={charter} />}
        </WithCharter>
    );
}

function BannedRow({ charter, member }: RowProps): ReactElement {
    const t = useT();
    const toast = useToast();
    const format = useFormat();
    const { displayName: name, id } = member.profile;
    const unban = useCharterAction(charter, async () => {
        await charter.members.unban(charter.id, id);
        toast(t("charters.members.unbanned", { name }));
    });
    return (
        <PersonRow
            action={
                <Button
                    accessibleName={t("charters.members.unbanName", { name })}
                    busy={unban.pending}
                    compact
                    label={t("charters.members.unban")}
                    onPress={unban.run}
                    variant="outline"
                />
            }
            note={format.date(member.since)}
            person={member}
        />
    );
}

function MemberList({
    charter,
    standing,
    typed,
}: {
    charter: Charter;
    standing: Standing;
    typed: string;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const members = useMembers(charter, standing, typed);
    const [chosen, setChosen] = useState<MemberSummary>();
    const reason =
        standing === "banned" && typed.trim() === "" ? "noBans" : "noMatch";
    return (
        <>
            <PagedList
                empty={
                    <EmptyState
                        body={t(`charters.members.${reason}.body`)}
                        icon={reason === "noBans" ? "ban-outline" : "search"}
                        title={t(`charters.members.${reason}.title`)}
                    />
                }
                idOf={({ profile }) => profile.id}
                query={members}
                renderItem={(member) =>
                    standing === "banned" ? (
                        <BannedRow charter={charter} member={member} />
                    ) : (
                        <PersonRow
                            note={t("charters.members.joined", {
                                date: format.date(member.since),
                            })}
                            onPress={
                                charter.can({ type: "manage" })
                                    ? () => {
                                          setChosen(member);
                                      }
                                    : undefined
                            }
                            person={member}
                        />
                    )
                }
            />
            {chosen && (
                <MemberMenu
                    charter={charter}
                    member={chosen}
                    onClose={() => {
                        setChosen(undefined);
                    }}
                />
            )}
        </>
    );
}

function Members({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const [standing, setStanding] = useState<Standing>("member");
    const [typed, setTyped] = useState("");
    const title = t(`charters.${charter.kind}.members`);
    return (
        <Screen
            banner={<Status charter={charter} />}
            scroll={false}
            title={title}
        >
            <ListControls>
                {charter.can({ type: "manage" }) && (
                    <Segmented<Standing>
                        label={title}
                        onChange={setStanding}
                        options={[
                            { label: title, value: "member" },
                            {
                                label: t("charters.members.banned"),
                                value: "banned",
                            },
                        ]}
                        value={standing}
                    />
                )}
                <SearchField
                    label={t("charters.members.search")}
                    onChangeText={setTyped}
                    value={typed}
                />
            </ListControls>
            <MemberList
                charter={charter}
                key={standing}
                standing={standing}
                typed={typed}
            />
        </Screen>
    );
}
