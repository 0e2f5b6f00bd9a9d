import ai from "./ai.json";
import app from "./app.json";
import assistant from "./assistant.json";
import avatar from "./avatar.json";
import business from "./business.json";
import calls from "./calls.json";
import channels from "./channels.json";
import charters from "./charters.json";
import chats from "./chats.json";
import common from "./common.json";
import contacts from "./contacts.json";
import discover from "./discover.json";
import errors from "./errors.json";
import groups from "./groups.json";
import invalid from "./invalid.json";
import lock from "./lock.json";
import me from "./me.json";
import media from "./media.json";
import miniApps from "./mini-apps.json";
import notifications from "./notifications.json";
import onboarding from "./onboarding.json";
import premium from "./premium.json";
import tabs from "./tabs.json";
import timeline from "./timeline.json";
import units from "./units.json";
import wallet from "./wallet.json";

export const en = {
    ai,
    app,
    assistant,
    avatar,
    business,
    calls,
    channels,
    charters,
    chats,
    common,
    contacts,
    discover,
    errors,
    groups,
    invalid,
    lock,
    me,
    media,
    miniApps,
    notifications,
    onboarding,
    premium,
    tabs,
    timeline,
    units,
    wallet,
};
