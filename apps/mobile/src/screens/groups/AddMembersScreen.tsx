import { handleSchema, matcherFor, type Profile } from "@ems/client";
import { FlashList } from "@shopify/flash-list";
import { skipToken, useQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    EmptyState,
    ErrorState,
    Icon,
    ListControls,
    LoadingState,
    RowGap,
    Screen,
    SearchField,
} from "../../components";
import { errorCode, useT } from "../../i18n";
import { useSettled } from "../../lib/useSettled";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { PersonRow } from "../charters/PersonRow";
import {
    charterKey,
    useCharterAction,
    useKeyConsent,
} from "../charters/queries";
import { Status } from "../charters/Status";
import { type Charter, type CharterScreenProps } from "../charters/useCharter";
import { WithCharter } from "../charters/WithCharter";

const NO_ROLE = { isOwner: false, memberKey: "", rights: [] };

export function AddMembersScreen({ route }: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "manage" }}>
            {(charter) => <AddMembers charter={charter} />}
        </WithCharter>
    );
}

function AddMembers({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const stack = useStack();
    const { contacts } = useMessenger();
    const [typed, setTyped] = useState("");
    const query = useSettled(typed).trim();
    const { data: handle } = handleSchema.safeParse(query);
    const stranger = useQuery({
        queryFn:
            handle === undefined
                ? skipToken
                : () => contacts.findByHandle(handle),
        queryKey: ["person", handle],
    });
    const matches = matcherFor(query);
    const known = useStore(contacts.state).contacts.filter(
        (person) =>
            query === "" || matches(`${person.displayName} @${person.handle}`),
    );
    const people = uniqBy(
        stranger.data ? [stranger.data, ...known] : known,
        ({ id }) => id,
    );

    let empty = (
        <EmptyState
            body={t("groups.add.hint")}
            icon="person-add-outline"
            title={t(
                query === ""
                    ? "groups.add.start"
                    : "charters.members.noMatch.title",
            )}
        />
    );
    if (stranger.isLoading) empty = <LoadingState />;
    else if (stranger.error && errorCode(stranger.error) !== "not_found")
        empty = (
            <ErrorState
                error={stranger.error}
                onRetry={() => void stranger.refetch()}
            />
        );

    return (
        <Screen
            banner={<Status charter={charter} />}
            footer={
                <Button
                    label={t("groups.add.done")}
                    onPress={() => {
                        stack.goBack();
                    }}
                />
            }
            scroll={false}
            title={t("groups.add.title")}
        >
            <ListControls>
                <SearchField
                    label={t("charters.members.search")}
                    onChangeText={setTyped}
                    value={typed}
                />
            </ListControls>
            {people.length === 0 ? (
                empty
            ) : (
                <FlashList
                    contentContainerStyle={styles.list}
                    data={people}
                    ItemSeparatorComponent={RowGap}
                    keyboardShouldPersistTaps="handled"
                    keyExtractor={({ id }) => id}
                    maintainVisibleContentPosition={{ disabled: true }}
                    renderItem={({ item }) => (
                        <Candidate
                            charter={charter}
                            key={item.id}
                            profile={item}
                        />
                    )}
                />
            )}
        </Screen>
    );
}

function Candidate({
    charter,
    profile,
}: {
    charter: Charter;
    profile: Profile;
}): ReactElement {
    const t = useT();
    const withConsent = useKeyConsent();
    const { members } = useMessenger().groups;
    const { displayName: name, id: userId } = profile;
    const { data: isIn } = useQuery({
        queryFn: () => members.includes(charter.id, userId),
        queryKey: charterKey(charter.id, "includes", userId),
    });
    const add = useCharterAction(charter, () =>
        withConsent(name, (consent) =>
            members.add(charter.id, [userId], consent),
        ),
    );
    return (
        <PersonRow
            action={
                isIn ? (
                    <View style={styles.tick}>
                        <Icon
                            label={t("groups.add.isIn", { name })}
                            name="checkmark"
                            tone="success"
                        />
                    </View>
                ) : (
                    <Button
                        accessibleName={t("groups.add.name", { name })}
                        busy={add.pending}
                        compact
                        label={t("groups.add.action")}
                        onPress={add.run}
                        variant="outline"
                    />
                )
            }
            person={{ ...NO_ROLE, profile }}
        />
    );
}

const styles = StyleSheet.create({
    list: { padding: space.gutter },
    tick: { paddingHorizontal: space.md },
});
