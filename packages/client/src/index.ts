export type { Consent } from "./ai/consent.ts";
export { translatableText, translationKey } from "./ai/translator.ts";
export { ASSISTANT_ID } from "./assistant/id.ts";
export { localTime } from "./assistant/turns.ts";
export type { AccountState } from "./auth/account.ts";
export { serverAddressSchema } from "./auth/server-address.ts";
export type { CodeDelivery } from "./auth/sign-in.ts";
export {
    BURN_CHOICES_SEC,
    concealed,
    earliestBurn,
    isUnopened,
} from "./burn/timers.ts";
export type { Answer, BotOrders, Question } from "./business/desk.ts";
export type { Case } from "./business/inbox.ts";
export { listBots } from "./business/service.ts";
export type { CallLine } from "./calls/lines.ts";
export type * from "./calls/types.ts";
export { postActions, postReactions } from "./channels/post-view.ts";
export type * from "./channels/types.ts";
export type * from "./charters/types.ts";
export * from "./client.ts";
export { parseContactCode } from "./contacts/contact-code.ts";
export type { BookEntry, BookMatch } from "./contacts/finder.ts";
export type { Concern } from "./deletion/deletion.ts";
export type { OpenApproval } from "./devices/approval.ts";
export { approvalCodeSchema } from "./devices/approval.ts";
export type { PendingApproval } from "./devices/devices.ts";
export * from "./errors.ts";
export * from "./formatting/plain-text.ts";
export * from "./formatting/spans.ts";
export type * from "./groups/types.ts";
export type { Hold } from "./holds/holds.ts";
export {
    TRIES_BEFORE_ERASE,
    TRIES_BEFORE_WAIT,
    waitAfter,
} from "./lock/back-off.ts";
export type { Lock } from "./lock/lock.ts";
export * from "./lock/passcodes.ts";
export type { LockSettings } from "./lock/settings.ts";
export { LOCK_TIMEOUTS_MS } from "./lock/settings.ts";
export type { LockState } from "./lock/state.ts";
export type { Attachment } from "./media/attachment.ts";
export { blobNameOf, fileNameOf } from "./media/attachment.ts";
export type { NewAttachment } from "./media/drafts.ts";
export type { Messenger } from "./messenger.ts";
export type { Bridge, HostedApp } from "./mini-apps/bridge.ts";
export type { NearbyOffer } from "./mini-apps/mini-apps.ts";
export type { Notice } from "./notifications/notices.ts";
export type { ReadonlyStore } from "./support/store.ts";
export type { ChatSummary } from "./timeline/chat-list.ts";
export type { MessageContent, SentContent } from "./timeline/content.ts";
export { cleanText, isNotice, textOf } from "./timeline/content.ts";
export type {
    Conversation,
    ConversationType,
    Draft,
} from "./timeline/conversations.ts";
export { MUTED_FOR_GOOD } from "./timeline/conversations.ts";
export type { Message } from "./timeline/messages.ts";
export type { TimelineMessage } from "./timeline/pages.ts";
export { reactionTotals } from "./timeline/reactions.ts";
export { matcherFor } from "./timeline/search.ts";
export type { TimelineState, TimelineWindow } from "./timeline/window.ts";
export type { WalletHistoryPage } from "./wallet/wallet.ts";

// The rules for what people type, shared with the server.
export type {
    Action,
    Bot,
    ConversationProfile,
    Currency,
    KnowledgeDocument,
    Listing,
    MiniApp,
    MiniAppForm,
    Offer,
    Order,
    OwnAccount,
    Plan,
    Point,
    PremiumStatus,
    Profile,
    Registration,
    ReportReason,
    Right,
    Rule,
    SignInAddress,
    Task,
    WalletSummary,
    WalletTxn,
} from "@ems/protocol";
export {
    ASSISTANT_LIMITS,
    botSettingsSchema,
    BUSINESS_LIMITS,
    CALL_LIMITS,
    CHARTER_LIMITS,
    conversationProfileSchema,
    DAY_MS,
    displayNameSchema,
    documentSchema,
    dueSchema,
    emailSchema,
    foldText,
    GROUP_LIMITS,
    handleSchema,
    HOUR_MS,
    LIMITS,
    linkNameSchema,
    MEDIA_LIMITS,
    MINI_APP_CATEGORIES,
    MINI_APP_PERMISSIONS,
    miniAppFormSchema,
    MINUTE_MS,
    normalizeTyped,
    noteTextSchema,
    offerSchema,
    parseInvite,
    phoneSchema,
    reportReasonSchema,
    RIGHTS,
    ROLE_PRESETS,
    ruleSchema,
    sampleOf,
    SECOND_MS,
    signInCodeSchema,
    taskTitleSchema,
    TOP_UP_RANGE,
    topUpAmountSchema,
    WALLET_PIN_DIGITS,
} from "@ems/protocol";
