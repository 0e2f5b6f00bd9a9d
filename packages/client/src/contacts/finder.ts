import type { Profile } from "@ems/protocol";

import { equalBytes } from "@ems/crypto";
import {
    ADDRESS_LIMITS,
    contactRoutes,
    readAddress,
    regionOfNumber,
} from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";

import { ClientError, failureCode } from "../errors.ts";
import { mapInSteps } from "../support/steps.ts";
import { formatContactCode, parseContactCode } from "./contact-code.ts";

export interface BookEntry {
    /** Phone numbers and e-mail addresses, however they are written. */
    addresses: string[];
    name: string;
}

export interface BookMatch {
    /** As the address book has it. */
    name: string;
    profile: Profile;
}

/** The ways to find a person besides their handle. */
export interface Finder {
    /** Whose QR code or link this is, once their key has been checked against it. */
    byCode(text: string): Promise<Profile>;
    /**
     * Sends the server the addresses and no names. A number with no country code takes the region
     * of the account's own number, or else the device's.
     */
    inAddressBook(
        entries: BookEntry[],
        deviceRegion: string | undefined,
    ): Promise<BookMatch[]>;
    ownCode(): string;
}

export function createFinder(
    { http, identity }: Core,
    directory: Directory,
    profile: OwnProfile,
): Finder {
    return {
        async byCode(text) {
            const code = parseContactCode(text);
            if (!code) throw new ClientError("contact_code_invalid");
            if (code.userId === identity.get().userId)
                throw new ClientError("own_code");
            const person = await directory
                .refresh(code.userId)
                .catch((error: unknown) => {
                    const isNobody = ["no_devices", "not_found"].includes(
                        failureCode(error),
                    );
                    throw isNobody
                        ? new ClientError("contact_code_unknown")
                        : error;
                });
            if (!equalBytes(person.accountKey, code.accountKey))
                throw new ClientError("contact_code_stale");
            return person.profile;
        },
        async inAddressBook(entries, deviceRegion) {
            const phone = profile.state.getState().account?.phone;
            const region = regionOfNumber(phone ?? "") ?? deviceRegion;
            const names = new Map<string, string>();
            await mapInSteps(entries, ({ addresses, name }) => {
                for (const written of addresses) {
                    const address = readAddress(written, region);
                    if (address) names.set(address, name);
                }
            });
            if (names.size > ADDRESS_LIMITS.perBook)
                throw new ClientError("address_book_too_large");

            const found: BookMatch[] = [];
            // Sorted, so that the order does not tell which addresses are one person's.
            const sorted = [...names.keys()].sort();
            for (const addresses of chunk(sorted, ADDRESS_LIMITS.perRequest)) {
                const { matches } = await http.call(contactRoutes.match, {
                    addresses,
                });
                for (const match of matches) {
                    const name = names.get(match.address);
                    if (name !== undefined)
                        found.push({
                            name: name || match.profile.displayName,
                            profile: match.profile,
                        });
                }
            }
            return found.sort((a, b) => a.name.localeCompare(b.name));
        },
        ownCode() {
            const { account, userId } = identity.get();
            return formatContactCode({ accountKey: account.publicKey, userId });
        },
    };
}
