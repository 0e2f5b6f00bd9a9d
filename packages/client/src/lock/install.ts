import { randomKey } from "@ems/crypto";

import type { DeviceServices } from "../core.ts";
import type { Database } from "../storage/database.ts";

import { openDatabase } from "../storage/database.ts";
import { createBackOff } from "./back-off.ts";
import { bareVault, vaultSlot } from "./vault.ts";

const ERASING = "erasing.v1";

/** From here on the erase is certain: if the app dies, its next start carries it out. */
export async function commitToErase({
    platform,
}: DeviceServices): Promise<void> {
    await platform.preferences.set(ERASING, "yes");
}

/** Finishes any erase, and gives a new install its data key. An existing database never gets a new one. */
export async function openInstall(services: DeviceServices): Promise<Database> {
    const { crypto, preferences, secrets, sqlite } = services.platform;
    if ((await preferences.get(ERASING)) !== null) {
        await clearSecrets(services);
        await sqlite.erase();
        await preferences.clear();
    }

    const database = await openDatabase(sqlite);
    try {
        const anyRecord = await database.read((sql) =>
            sql
                .selectFrom("records")
                .select("kind")
                .limit(1)
                .executeTakeFirst(),
        );
        if (anyRecord) return database;
        // An iPhone's keychain outlives the app, so a new install can find an earlier one's secrets.
        await clearSecrets(services);
        await vaultSlot(secrets).write(bareVault(randomKey(crypto)));
        await database.write((sql) =>
            sql
                .insertInto("records")
                .values({ id: "", kind: "install", sealed: Uint8Array.of(1) })
                .execute(),
        );
        return database;
    } catch (error) {
        await database.close();
        throw error;
    }
}

/** The key goes first: without it, the rest is noise. */
async function clearSecrets({
    logins,
    platform,
}: DeviceServices): Promise<void> {
    await vaultSlot(platform.secrets).delete();
    await logins.replace(undefined);
    await createBackOff(platform).reset();
    await platform.biometrics.forget();
}
