import type { Migration } from "kysely/migration";

import { Migrator } from "kysely/migration";

import type { AssistantTables } from "../assistant/tables.ts";
import type { AuthTables } from "../auth/tables.ts";
import type { BusinessTables } from "../business/tables.ts";
import type { CallTables } from "../calls/tables.ts";
import type { ChannelTables } from "../channels/tables.ts";
import type { CharterTables } from "../charters/tables.ts";
import type { ChatTables } from "../chats/tables.ts";
import type { DeletionTables } from "../deletion/tables.ts";
import type { DeviceTables } from "../devices/tables.ts";
import type { GroupTables } from "../groups/tables.ts";
import type { HoldTables } from "../holds/tables.ts";
import type { MediaTables } from "../media/tables.ts";
import type { MiniAppTables } from "../mini-apps/tables.ts";
import type { PremiumTables } from "../premium/tables.ts";
import type { ProfileTables } from "../profiles/tables.ts";
import type { WalletTables } from "../wallet/tables.ts";
import type { Sql } from "./database.ts";

import { createAssistantTables } from "../assistant/tables.ts";
import { createAuthTables } from "../auth/tables.ts";
import { createBusinessTables } from "../business/tables.ts";
import { createCallTables } from "../calls/tables.ts";
import { createChannelTables } from "../channels/tables.ts";
import { createCharterTables } from "../charters/tables.ts";
import { createChatTables } from "../chats/tables.ts";
import { createDeletionTables } from "../deletion/tables.ts";
import { createDeviceTables } from "../devices/tables.ts";
import { createGroupTables } from "../groups/tables.ts";
import { createHoldTables } from "../holds/tables.ts";
import { createMediaTables } from "../media/tables.ts";
import { createMiniAppTables } from "../mini-apps/tables.ts";
import { createPremiumTables } from "../premium/tables.ts";
import { createProfileTables } from "../profiles/tables.ts";
import { createWalletTables } from "../wallet/tables.ts";

export type Tables = AssistantTables &
    AuthTables &
    BusinessTables &
    CallTables &
    ChannelTables &
    CharterTables &
    ChatTables &
    DeletionTables &
    DeviceTables &
    GroupTables &
    HoldTables &
    MediaTables &
    MiniAppTables &
    PremiumTables &
    ProfileTables &
    WalletTables;

/** Run in the order of their names. One that has been released never changes. */
const MIGRATIONS: Record<string, Migration> = {
    "001-profiles": { up: createProfileTables },
    "002-devices": { up: createDeviceTables },
    "003-auth": { up: createAuthTables },
    "004-chats": { up: createChatTables },
    "005-charters": { up: createCharterTables },
    "006-channels": { up: createChannelTables },
    "007-media": { up: createMediaTables },
    "008-deletion": { up: createDeletionTables },
    "009-groups": { up: createGroupTables },
    "010-premium": { up: createPremiumTables },
    "011-wallet": { up: createWalletTables },
    "012-mini-apps": { up: createMiniAppTables },
    "013-calls": { up: createCallTables },
    "014-assistant": { up: createAssistantTables },
    "015-business": { up: createBusinessTables },
    "016-holds": { up: createHoldTables },
};

export async function migrate(sql: Sql): Promise<void> {
    const { error } = await new Migrator({
        db: sql,
        // It runs as one job, which is a transaction already.
        disableTransactions: true,
        provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    }).migrateToLatest();
    if (error instanceof Error) throw error;
}
