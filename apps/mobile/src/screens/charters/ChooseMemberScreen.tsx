import { handleSchema, type MemberSummary } from "@ems/client";
import { type ReactElement, useState } from "react";
import { z } from "zod";

import {
    Button,
    EmptyState,
    Field,
    ListControls,
    PagedList,
    Screen,
    SearchField,
    useConfirm,
    useToast,
} from "../../components";
import { errorCode, useT } from "../../i18n";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { useStack } from "../../navigation/useStack";
import { PersonRow } from "./PersonRow";
import { useCharterAction, useKeyConsent, useMembers } from "./queries";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

interface ChooserProps {
    charter: Charter;
    onChoose: (member: MemberSummary) => void;
    title: string;
}

type Role = "admin" | "owner";

const schema = z.object({ handle: handleSchema });

/** Finds the member who is to become an admin, or the owner. */
export function ChooseMemberScreen({
    route,
}: CharterScreenProps<{ role: Role }>): ReactElement {
    const { conversationId, role } = route.params;
    return (
        <WithCharter
            conversationId={conversationId}
            needs={{ type: "findMember" }}
        >
            {(charter) => <ChooseMember charter={charter} role={role} />}
        </WithCharter>
    );
}

/** For an admin who may appoint, but not see who the members are. */
function ByHandle({ charter, onChoose, title }: ChooserProps): ReactElement {
    const t = useT();
    const { id, kind, roles } = charter;
    const [missing, setMissing] = useState(false);
    const form = useSchemaForm({
        defaultValues: { handle: "" },
        async onSubmit({ handle }) {
            try {
                onChoose(await roles.findMember(id, handle));
            } catch (error) {
                if (errorCode(error) !== "not_found") throw error;
                setMissing(true);
            }
        },
        schema,
    });
    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                <Button
                    busy={form.pending}
                    label={t("common.continue")}
                    onPress={form.submit}
                />
            }
            title={title}
        >
            <Field
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                control={form.control}
                error={missing ? t(`charters.${kind}.noSuchMember`) : undefined}
                help={t(`charters.${kind}.findHelp`)}
                label={t("charters.handle")}
                name="handle"
                onChangeText={() => {
                    setMissing(false);
                }}
                onSubmitEditing={form.submit}
            />
        </Screen>
    );
}

function ChooseMember({
    charter,
    role,
}: {
    charter: Charter;
    role: Role;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const toast = useToast();
    const confirm = useConfirm();
    const withConsent = useKeyConsent();
    const { can, id, roles } = charter;

    const offer = useCharterAction(
        charter,
        async ({ profile }: MemberSummary) => {
            const name = profile.displayName;
            const sure = await confirm({
                action: t("charters.ownership.offer"),
                body: t("charters.ownership.offerBody", { name }),
                danger: true,
                title: t("charters.ownership.offerTitle", { name }),
            });
            if (
                !sure ||
                !(await withConsent(name, (consent) =>
                    roles.offerOwnership(id, profile.id, consent),
                ))
            )
                return;
            toast(t("charters.ownership.offered", { name }));
            stack.goBack();
        },
    );
    function appoint({ memberKey, profile }: MemberSummary): void {
        stack.replace("AdminRights", {
            conversationId: id,
            memberKey,
            profile,
        });
    }

    const Chooser = can({ type: "listMembers" }) ? FromList : ByHandle;
    return (
        <Chooser
            charter={charter}
            onChoose={role === "owner" ? offer.run : appoint}
            title={t(
                role === "owner"
                    ? "charters.ownership.transfer"
                    : "charters.admins.add",
            )}
        />
    );
}

function FromList({ charter, onChoose, title }: ChooserProps): ReactElement {
    const t = useT();
    const [typed, setTyped] = useState("");
    const members = useMembers(charter, "member", typed);
    return (
        <Screen
            banner={<Status charter={charter} />}
            scroll={false}
            title={title}
        >
            <ListControls>
                <SearchField
                    label={t("charters.members.search")}
                    onChangeText={setTyped}
                    value={typed}
                />
            </ListControls>
            <PagedList
                empty={
                    <EmptyState
                        body={t("charters.members.noMatch.body")}
                        icon="search"
                        title={t("charters.members.noMatch.title")}
                    />
                }
                idOf={({ profile }) => profile.id}
                label={t(`charters.${charter.kind}.choose`)}
                query={members}
                renderItem={(member) => (
                    <PersonRow
                        note={
                            member.awaited
                                ? t("charters.members.awaited")
                                : undefined
                        }
                        onPress={
                            member.isOwner || member.awaited
                                ? undefined
                                : () => {
                                      onChoose(member);
                                  }
                        }
                        person={member}
                    />
                )}
            />
        </Screen>
    );
}
