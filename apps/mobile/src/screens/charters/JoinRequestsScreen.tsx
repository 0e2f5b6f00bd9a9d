import type { MemberSummary } from "@ems/client";

import { type ReactElement, useState } from "react";

import {
    ActionSheet,
    Button,
    EmptyState,
    IconButton,
    PagedList,
    Screen,
    useToast,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { PersonRow } from "./PersonRow";
import { useCharterAction, useKeyConsent, useMembers } from "./queries";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

export function JoinRequestsScreen({
    route,
}: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "manage" }}>
            {(charter) => <JoinRequests charter={charter} />}
        </WithCharter>
    );
}

function JoinRequests({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const requests = useMembers(charter, "requested");
    return (
        <Screen
            banner={<Status charter={charter} />}
            scroll={false}
            title={t("charters.requests.title")}
        >
            <PagedList
                empty={
                    <EmptyState
                        body={t("charters.requests.empty.body")}
                        icon="person-add-outline"
                        title={t("charters.requests.empty.title")}
                    />
                }
                idOf={({ profile }) => profile.id}
                query={requests}
                renderItem={(member) => (
                    <Request
                        charter={charter}
                        key={member.profile.id}
                        member={member}
                    />
                )}
            />
        </Screen>
    );
}

function Request({
    charter,
    member,
}: {
    charter: Charter;
    member: MemberSummary;
}): ReactElement {
    const t = useT();
    const toast = useToast();
    const format = useFormat();
    const withConsent = useKeyConsent();
    const [declining, setDeclining] = useState(false);
    const { id, members } = charter;
    const { displayName: name, id: userId } = member.profile;

    const approve = useCharterAction(charter, async () => {
        if (
            await withConsent(name, (consent) =>
                members.approve(id, userId, consent),
            )
        )
            toast(t("charters.requests.approved", { name }));
    });
    const decline = useCharterAction(charter, (ban: boolean) =>
        members.decline(id, userId, { ban }),
    );

    return (
        <>
            <PersonRow
                action={
                    <>
                        <IconButton
                            disabled={decline.pending}
                            icon="close"
                            label={t("charters.requests.declineName", { name })}
                            onPress={() => {
                                setDeclining(true);
                            }}
                            tone="secondary"
                        />
                        <Button
                            accessibleName={t("charters.requests.approveName", {
                                name,
                            })}
                            busy={approve.pending}
                            compact
                            label={t("charters.requests.approve")}
                            onPress={approve.run}
                            variant="outline"
                        />
                    </>
                }
                note={
                    member.newKey
                        ? t("charters.newKey.title")
                        : format.recent(member.since)
                }
                person={member}
            />
            {declining && (
                <ActionSheet
                    actions={[
                        {
                            icon: "close-circle-outline",
                            label: t("charters.decline"),
                            onPress() {
                                decline.run(false);
                            },
                        },
                        {
                            danger: true,
                            icon: "ban-outline",
                            label: t("charters.requests.declineAndBan"),
                            onPress() {
                                decline.run(true);
                            },
                        },
                    ]}
                    onClose={() => {
                        setDeclining(false);
                    }}
                    title={name}
                />
            )}
        </>
    );
}
