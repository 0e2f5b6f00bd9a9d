import type { OwnAccount, Profile, ProfileChange } from "@ems/protocol";

import { profileRoutes, ProtocolError } from "@ems/protocol";

import type { Login } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { requireDevice } from "../auth/logins.ts";
import { isDeletedAccount } from "../deletion/tables.ts";
import { findDeviceList } from "../devices/lists.ts";
import { refuseIfHeld } from "../holds/holds.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { announceAccountChange } from "../socket/signals.ts";
import { createAvatars, eraseAvatar, setAvatar } from "./avatars.ts";
import { blockEndpoints } from "./blocks.ts";
import { findHandleOwner, setHandle } from "./handles.ts";
import {
    lockUser,
    noSuchPerson,
    ownAccount,
    selectProfiles,
    setSearchText,
} from "./users.ts";

export function createProfiles(services: Services): Feature {
    const { bus, database, limiter } = services;
    const avatars = createAvatars(services);

    const profileOf = (userId: string): Promise<Profile> =>
        selectProfiles(database.read)
            .where("id", "=", userId)
            .executeTakeFirstOrThrow(noSuchPerson);

    async function lookUp(
        handle: string,
        { userId }: Login,
    ): Promise<string | undefined> {
        await limiter.take(RATES.handleLookups, userId);
        return findHandleOwner(database.read, handle);
    }

    return {
        ...avatars,
        departure: {
            async erase(sql, userId) {
                await setHandle(sql, userId, null);
                await eraseAvatar(sql, userId);
            },
        },
        endpoints: [
            ...avatars.endpoints,
            ...blockEndpoints(services),
            endpoint(profileRoutes.me, (_, { userId }) =>
                ownAccount(database.read, userId),
            ),
            endpoint(profileRoutes.profile, async ({ userId }) => {
                if (await isDeletedAccount(database.read, userId))
                    throw new ProtocolError(
                        "account_deleted",
                        "This account was deleted",
                    );
                return profileOf(userId);
            }),

            endpoint(profileRoutes.changeProfile, async (change, login) => {
                const { handle } = await ownAccount(
                    database.read,
                    login.userId,
                );
                if ((change.handle ?? handle) !== handle)
                    await refuseIfHeld(services, login);
                const account = await database.write((sql) =>
                    changeProfile(sql, login, change),
                );
                announceAccountChange(bus, login.userId);
                return account;
            }),

            endpoint(profileRoutes.checkHandle, async ({ handle }, login) => {
                const ownerId = await lookUp(handle, login);
                return {
                    available:
                        ownerId === undefined || ownerId === login.userId,
                };
            }),

            endpoint(profileRoutes.findByHandle, async ({ handle }, login) => {
                const ownerId = await lookUp(handle, login);
                if (ownerId === undefined) throw noSuchPerson();
                return profileOf(ownerId);
            }),
        ],
    };
}

async function changeProfile(
    sql: Sql,
    login: Login,
    { avatarId, displayName, handle, locale, readReceipts }: ProfileChange,
): Promise<OwnAccount> {
    const { userId } = login;
    await lockUser(sql, userId);
    // Someone who only got hold of a sign-in code must not be able to give the handle away.
    if (await findDeviceList(sql, userId)) requireDevice(login);
    if (handle !== undefined) await setHandle(sql, userId, handle);
    if (avatarId !== undefined) await setAvatar(sql, userId, avatarId);
    const current = await ownAccount(sql, userId);
    await sql
        .updateTable("users")
        .set({
            displayName: displayName ?? current.displayName,
            locale: locale ?? current.locale,
            readReceipts: Number(readReceipts ?? current.readReceipts),
        })
        .where("id", "=", userId)
        .execute();
    await setSearchText(
        sql,
        userId,
        current.handle,
        displayName ?? current.displayName,
    );
    return ownAccount(sql, userId);
}
