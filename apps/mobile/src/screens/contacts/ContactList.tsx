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

/** The user's contacts, each opening its chat. The children are settings rows to stand above them. */
export function ContactList({
    children,
}: {
    children: ReactNode;
}): ReactElement {
    const t = useT();
    const { contacts } = useStore(useMessenger().contacts.state);
    const ownHandle = useOwnAccount().handle ?? "";
    const { ofPerson } = useAvatars();
    const startChat = useStartChat();
    const [query, setQuery] = useState("");
    const [menuPerson, setMenuPerson] = useState<Profile>();
    const isSearching = query.trim() !== "";
    const matches = matcherFor(query);
    const shown = isSearching
        ? contacts.filter(({ displayName, handle }) =>
              matches(`${displayName} @${handle}`),
          )
        : contacts;

    return (
        <>
            <FlashList
                contentContainerStyle={styles.list}
                data={shown}
                ItemSeparatorComponent={RowGap}
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ id }) => id}
                ListEmptyComponent={
                    contacts.length > 0 ? (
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
                        {contacts.length > 0 && (
                            <SearchField
                                label={t("contacts.search")}
                                onChangeText={setQuery}
                                value={query}
                            />
                        )}
                        <Section>{children}</Section>
                        {contacts.length > 0 && (
                            <SectionLabel label={t("contacts.label")} />
                        )}
                    </View>
                }
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item: person }) => (
                    <ListRow
                        leading={<Avatar {...ofPerson(person)} />}
                        onMenu={() => {
                            setMenuPerson(person);
                        }}
                        onPress={() => {
                            startChat.run(person.id);
                        }}
                        subtitle={`@${person.handle}`}
                        title={person.displayName}
                    />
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
    list: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
