/*
 * Who may do what, written out apart from `may`. The server's and the client's tests try every
 * role against every action. The channel is private, and has a bystander who only subscribes, a
 * poster who wrote the post that is acted on, and an admin with every right.
 */

const EVERY_RIGHT = ["post", "edit", "delete", "manage", "settings", "appoint"];

/** Each role's rights. The owner is the founder. */
export const ROLES = {
    appoint: ["appoint"],
    delete: ["delete"],
    edit: ["edit"],
    editor: ["post", "edit", "delete"],
    manage: ["manage"],
    manager: EVERY_RIGHT,
    owner: EVERY_RIGHT,
    post: ["post"],
    recruiter: ["post", "appoint"],
    settings: ["settings"],
    subscriber: [],
};

const EVERYONE = Object.keys(ROLES);
const SENIOR = ["manager", "owner"];
const POSTERS = ["post", "editor", "recruiter", ...SENIOR];
const EDITORS = ["edit", "editor", ...SENIOR];
const MANAGERS = ["manage", ...SENIOR];

/** The roles that may take each action. Every other role is refused with `forbidden`. */
export const ALLOWED = {
    appointPoster: ["recruiter", ...SENIOR],
    appointWithEveryRight: SENIOR,
    approveRequest: MANAGERS,
    ban: MANAGERS,
    changeProfile: ["settings", ...SENIOR],
    changeSettings: ["settings", ...SENIOR],
    createLink: MANAGERS,
    declineRequest: MANAGERS,
    deleteChannel: ["owner"],
    deleteOthersPost: ["delete", "editor", ...SENIOR],
    demoteFullAdmin: SENIOR,
    demoteOwner: [],
    demotePoster: ["recruiter", ...SENIOR],
    editOthersPost: EDITORS,
    findMember: ["appoint", "recruiter", ...MANAGERS],
    listLinks: MANAGERS,
    listSubscribers: MANAGERS,
    offerOwnership: ["owner"],
    pin: EDITORS,
    post: POSTERS,
    react: EVERYONE,
    readLog: EVERYONE.filter((role) => role !== "subscriber"),
    remove: MANAGERS,
    revokeLink: MANAGERS,
    unban: MANAGERS,
};
