import type { BookEntry } from "@ems/client";

import {
    Contact,
    ContactField,
    getPermissionsAsync,
    requestPermissionsAsync,
} from "expo-contacts";

import { onErrand } from "./presence";

export interface AddressBook {
    ask(): Promise<void>;
    permission(): Promise<"denied" | "granted" | "undetermined">;
    read(): Promise<BookEntry[]>;
}

const FIELDS = [
    ContactField.FULL_NAME,
    ContactField.PHONES,
    ContactField.EMAILS,
] as const;

/** The phone's contacts. A browser has none. */
export const addressBook: AddressBook | undefined = {
    async ask() {
        await onErrand(requestPermissionsAsync);
    },
    permission: async () => (await getPermissionsAsync()).status,
    async read() {
        const people = await Contact.getAllDetails(FIELDS);
        return people.map(({ emails, fullName, phones }) => ({
            addresses: [
                ...phones.flatMap(({ number }) => number ?? []),
                ...emails.flatMap(({ address }) => address ?? []),
            ],
            name: fullName ?? "",
        }));
    },
};
