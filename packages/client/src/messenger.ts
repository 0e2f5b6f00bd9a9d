import { forgetPacked } from "@ems/crypto";

import type { Translator } from "./ai/translator.ts";
import type { Assistant } from "./assistant/assistant.ts";
import type { Account } from "./auth/account.ts";
import type { Business } from "./business/business.ts";
import type { Desk } from "./business/desk.ts";
import type { Inbox } from "./business/inbox.ts";
import type { CallDesk } from "./calls/context.ts";
import type { CallLog } from "./calls/types.ts";
import type { Channels } from "./channels/types.ts";
import type { Chats } from "./chats/chats.ts";
import type { Finder } from "./contacts/finder.ts";
import type { Core, DeviceServices } from "./core.ts";
import type { Deletion } from "./deletion/deletion.ts";
import type { Devices } from "./devices/devices.ts";
import type { Groups } from "./groups/types.ts";
import type { Holds } from "./holds/holds.ts";
import type { Media } from "./media/media.ts";
import type { Developer } from "./mini-apps/developer.ts";
import type { MiniApps } from "./mini-apps/mini-apps.ts";
import type { Billing } from "./premium/billing.ts";
import type { Contacts } from "./profiles/contacts.ts";
import type { OwnProfile } from "./profiles/own-profile.ts";
import type { Database } from "./storage/database.ts";
import type { SealedCache } from "./storage/sealed-cache.ts";
import type { Timeline } from "./timeline/timeline.ts";
import type { Wallet } from "./wallet/wallet.ts";

import { loadTranslator } from "./ai/translator.ts";
import { loadAssistant } from "./assistant/assistant.ts";
import { createAccount } from "./auth/account.ts";
import { createBusiness } from "./business/business.ts";
import { createDesk } from "./business/desk.ts";
import { loadInbox } from "./business/inbox.ts";
import { openCallDesk } from "./calls/desk.ts";
import { loadChannels } from "./channels/channels.ts";
import { warnOfAdminRoles } from "./charters/departure.ts";
import { createChats } from "./chats/chats.ts";
import { createMessaging } from "./chats/messaging.ts";
import { createFinder } from "./contacts/finder.ts";
import { createDeletion } from "./deletion/deletion.ts";
import { createDevices } from "./devices/devices.ts";
import { createDirectory } from "./devices/directory.ts";
import { loadIdentity } from "./devices/identity.ts";
import { keepPreKeysStocked } from "./devices/prekeys.ts";
import { loadGroups } from "./groups/groups.ts";
import { createHolds } from "./holds/holds.ts";
import { loadMedia } from "./media/media.ts";
import { createDeveloper } from "./mini-apps/developer.ts";
import { createMiniApps } from "./mini-apps/mini-apps.ts";
import { createOutbox } from "./outbox/outbox.ts";
import { createLocalBilling } from "./premium/billing.ts";
import { loadContacts } from "./profiles/contacts.ts";
import { loadOwnProfile } from "./profiles/own-profile.ts";
import { loadReceiptsChoice } from "./profiles/receipts-choice.ts";
import { openPairwise } from "./sessions/pairwise.ts";
import { createSealedCache } from "./storage/sealed-cache.ts";
import { createStorage } from "./storage/storage.ts";
import { createEmitter } from "./support/emitter.ts";
import { createLifetime } from "./support/lifetime.ts";
import { loadTimeline } from "./timeline/timeline.ts";
import { createWallet } from "./wallet/wallet.ts";

/** Everything that needs the data key. Dropping it drops every key and plaintext in memory. */
export interface Messenger {
    account: Account;
    assistant: Assistant;
    billing: Billing;
    business: Business;
    cache: SealedCache;
    calls: CallLog & { desk: CallDesk };
    channels: Channels;
    chats: Chats;
    /** Stops syncing, lets the database finish, and wipes the data key. */
    close(): Promise<void>;
    contacts: Contacts;
    deletion: Deletion;
    desk: Desk;
    developer: Developer;
    devices: Devices;
    finder: Finder;
    groups: Groups;
    holds: Holds;
    inbox: Inbox;
    media: Media;
    miniApps: MiniApps;
    profile: OwnProfile;
    /** Resolves when every send in flight has finished or stalled. */
    sendsSettled(): Promise<void>;
    timeline: Timeline;
    translator: Translator;
    wallet: Wallet;
}

export async function openMessenger(
    services: DeviceServices,
    database: Database,
    dataKey: Uint8Array,
    report: (error: unknown) => void,
): Promise<Messenger> {
    const { connection, platform } = services;
    const { clock, crypto } = platform;
    const lifetime = createLifetime(report);
    const storage = createStorage(database, crypto, dataKey);

    async function close(): Promise<void> {
        lifetime.end();
        await storage.close();
        forgetPacked();
        await platform.files.clearPlaintext().catch(report);
    }

    try {
        // Before anything is read, so that nothing whose time has passed is ever drawn.
        await services.burner.sweep();
        const core: Core = {
            ...services,
            arrivals: createEmitter(),
            clock,
            crypto,
            identity: await loadIdentity(storage),
            lifetime,
            outbox: createOutbox(storage, connection, clock, lifetime),
            storage,
        };
        return { ...(await assemble(core)), close };
    } catch (error) {
        await close();
        throw error;
    }
}

async function assemble(core: Core): Promise<Omit<Messenger, "close">> {
    const { connection, lifetime, outbox, platform, storage } = core;
    const directory = createDirectory(core);
    const pairwise = await openPairwise(core, directory);
    const receiptsChoice = await loadReceiptsChoice(core, pairwise);
    const profile = await loadOwnProfile(core, receiptsChoice);
    const timeline = await loadTimeline(core, pairwise);
    const contacts = await loadContacts(core, directory, pairwise);
    const messaging = createMessaging(core, pairwise, profile, timeline);
    const calls = await openCallDesk(core, directory, pairwise, messaging);
    const chats = createChats(core, directory, pairwise, profile, messaging);
    const channels = await loadChannels(core, directory, profile, timeline);
    const { groups, transport: groupTransport } = await loadGroups(
        core,
        directory,
        pairwise,
    );
    const media = await loadMedia(core);
    const translator = await loadTranslator(core);
    const assistant = await loadAssistant(core);
    const inbox = await loadInbox(core, pairwise);
    const desk = createDesk(core, directory, pairwise, chats, timeline);
    const account = createAccount(core, directory, profile);
    const deletion = createDeletion(core, timeline, channels);

    messaging.attach("group", groupTransport);
    warnOfAdminRoles(deletion, channels);
    warnOfAdminRoles(deletion, groups);
    keepPreKeysStocked(core);
    outbox.start();

    const isReady = (): boolean => account.state.getState().stage === "ready";
    const stopFollowing = account.state.subscribe((now, before) => {
        if (now.stage === before.stage) return;
        if (isReady()) {
            connection.start(pairwise.mailboxCursor);
            lifetime.background(() => contacts.fetchFromOwnDevices());
            lifetime.background(() => receiptsChoice.fetchFromOwnDevices());
        } else connection.stop();
    });
    if (isReady()) connection.start(pairwise.mailboxCursor);
    lifetime.onEnd(() => {
        stopFollowing();
        connection.stop();
    });

    return {
        account,
        assistant,
        billing: createLocalBilling(core),
        business: createBusiness(core),
        cache: createSealedCache(platform.preferences, storage),
        calls,
        channels,
        chats,
        contacts,
        deletion,
        desk,
        developer: createDeveloper(core, deletion),
        devices: createDevices(core, directory),
        finder: createFinder(core, directory, profile),
        groups,
        holds: createHolds(core),
        inbox,
        media,
        miniApps: createMiniApps(core),
        profile,
        sendsSettled: () => outbox.idle(),
        timeline,
        translator,
        wallet: createWallet(core, deletion),
    };
}
