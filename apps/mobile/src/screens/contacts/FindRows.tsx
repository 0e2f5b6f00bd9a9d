import type { ReactElement } from "react";

import { SettingsRow, Text, useConfirm } from "../../components";
import { errorText, type Translate, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useOnline } from "../../lib/useOnline";
import { useStack } from "../../navigation/useStack";
import { type AddressBookState, useAddressBook } from "./useAddressBook";

/** The ways to add someone besides their handle. Whoever refused the address book sees none. */
export function FindRows(): ReactElement {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const isOnline = useOnline();
    const book = useAddressBook();
    const allow = useAction(async () => {
        const agreed = await confirm({
            action: t("common.continue"),
            body: t("contacts.book.consent"),
            title: t("contacts.book.find"),
        });
        if (agreed) await book.ask();
    });

    if (book.permission === "denied")
        return <Text variant="detail">{t("contacts.book.denied")}</Text>;
    return (
        <>
            <SettingsRow
                icon="qr-code-outline"
                label={t("contacts.qr.title")}
                onPress={() => {
                    stack.navigate("ContactCode", {});
                }}
            />
            {book.permission === "undetermined" && (
                <SettingsRow
                    help={t("contacts.book.help")}
                    icon="book-outline"
                    label={t("contacts.book.find")}
                    onPress={allow.run}
                />
            )}
            {book.permission === "granted" && (
                <SettingsRow
                    disabled={book.isMatching || !isOnline}
                    help={progressOf(t, book)}
                    icon="refresh-outline"
                    label={t("contacts.book.again")}
                    onPress={book.refresh}
                />
            )}
        </>
    );
}

function progressOf(
    t: Translate,
    { error, isMatching, matches }: AddressBookState,
): string {
    if (isMatching) return t("contacts.book.matching");
    if (error) return errorText(t, error);
    return matches
        ? t("contacts.book.found", { count: matches.length })
        : t("errors.offline");
}
