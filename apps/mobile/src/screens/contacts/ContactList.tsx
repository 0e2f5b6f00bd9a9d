import { matcherFor, type Profile } from "@ems/client";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    ActionSheet,
    Avatar,
    EmptyState,
    ListRow,
    RowGap,
    SearchField,
    Section,
    SectionLabel,
    SettingsRow,
    Text,
    useConfirm,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAvatars } from "../../lib/useAvatars";
import { useStack } from "../../navigation/useStack";
import { space } from "../../theme";
import { useStartChat } from "../chats/useOpenChat";
import { useAddressBook } from "./useAddressBook";

export function AddByHandleRow(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <SettingsRow
            icon="at"
            label={t("contacts.addByHandle")}
            onPress={() => {
                stack.navigate("AddContact");
            }}
        />
    );
}

/** The user's contacts and address-book matches, each opening its chat. The children are settings rows to stand above them. */
export function ContactList({
    children,
}: {
    children: ReactNode;
}): ReactElement {
    const t = useT();
    const { contacts } = useStore(useMessenger().contacts.state);
    const { matches: inBook = [] } = useAddressBook();
    const ownHandle = useOwnAccount().handle ?? "";
    const { ofPerson } = useAvatars();
    const startChat = useStartChat();
    const [query, setQuery] = useState("");
    const [menuPerson, setMenuPerson] = useState<Profile>();
    const isSearching = query.trim() !== "";
    const matches = matcherFor(query);
    const savedIds = new Set(contacts.map(({ id }) => id));
    const people = [
        ...contacts.map((profile) => ({
            isSaved: true,
            name: profile.displayName,
            profile,
        })),
        ...inBook
            .filter(({ profile }) => !savedIds.has(profile.id))
            .map((match) => ({ ...match, isSaved: false })),
    ];
    const shown = people
        .filter(
            ({ name, profile }) =>
                !isSearching || matches(`${name} @${profile.handle}`),
        )
        .map((person, at, all) => ({
            ...person,
            isFirst: person.isSaved !== all[at - 1]?.isSaved,
        }));

    return (
        <>
            <FlashList
                contentContainerStyle={styles.list}
                data={shown}
                ItemSeparatorComponent={RowGap}
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ profile }) => profile.id}
                ListEmptyComponent={
                    people.length > 0 ? (
                        <Text tone="secondary">{t("contacts.noMatch")}</Text>
                    ) : (
                        <View style={styles.empty}>
                            <EmptyState
                                body={t("contacts.empty.body", {
                                    handle: ownHandle,
                                })}
                                icon="people-outline"
                                title={t("contacts.empty.title")}
                            />
                        </View>
                    )
                }
                ListHeaderComponent={
                    <View style={styles.header}>
                        {people.length > 0 && (
                            <SearchField
                                label={t("contacts.search")}
                                onChangeText={setQuery}
                                value={query}
                            />
                        )}
                        <Section>{children}</Section>
                    </View>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item: { isFirst, isSaved, name, profile } }) => (
                    <View style={styles.item}>
                        {isFirst && (
                            <View style={styles.label}>
                                <SectionLabel
                                    label={t(
                                        isSaved
                                            ? "contacts.label"
                                            : "contacts.book.label",
                                    )}
                                />
                            </View>
                        )}
                        <ListRow
                            leading={
                                <Avatar {...ofPerson(profile)} name={name} />
                            }
                            onMenu={
                                isSaved
                                    ? () => {
                                          setMenuPerson(profile);
                                      }
                                    : undefined
                            }
                            onPress={() => {
                                startChat.run(profile.id);
                            }}
                            subtitle={`@${profile.handle}`}
                            title={name}
                        />
                    </View>
                )}
            />
            {menuPerson && (
                <ContactMenu
                    onClose={() => {
                        setMenuPerson(undefined);
                    }}
                    person={menuPerson}
                />
            )}
        </>
    );
}

function ContactMenu({
    onClose,
    person,
}: {
    onClose: () => void;
    person: Profile;
}): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const { contacts } = useMessenger();
    const remove = useAction(async () => {
        const sure = await confirm({
            action: t("common.remove"),
            body: t("contacts.remove.body"),
            danger: true,
            title: t("contacts.remove.title", { name: person.displayName }),
        });
        if (sure) await contacts.remove(person.id);
    });
    return (
        <ActionSheet
            actions={[
                {
                    danger: true,
                    icon: "person-remove-outline",
                    label: t("contacts.remove.action"),
                    onPress: remove.run,
                },
            ]}
            onClose={onClose}
            title={person.displayName}
        />
    );
}

const styles = StyleSheet.create({
    empty: { paddingTop: space.xxl },
    header: { gap: space.gutter, paddingBottom: space.sm },
    item: { gap: space.sm },
    label: { paddingTop: space.sm },
    list: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
