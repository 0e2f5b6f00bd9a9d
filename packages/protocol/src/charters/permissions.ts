import type { Charter } from "./charter.ts";
import type { Right } from "./entries.ts";

import { ProtocolError } from "../errors.ts";
import { RIGHTS } from "./entries.ts";

export const ROLE_PRESETS = {
    editor: ["post", "edit", "delete"],
    manager: RIGHTS,
    poster: ["post"],
} as const satisfies Record<string, readonly Right[]>;

/** A `target` is a member key. */
export type Action =
    | { own: boolean; type: "deletePost" | "editPost" }
    | { rights: readonly Right[]; target: string; type: "setRole" }
    | { target: string; type: "offerOwnership" | "remove" }
    | {
          type:
              | "acceptOwnership"
              | "changeSettings"
              | "deleteConversation"
              | "findMember"
              | "leave"
              | "listMembers"
              | "manage"
              | "pin"
              | "post"
              | "react"
              | "readLog"
              | "withdrawOffer";
      };

export type Authority = Pick<
    Charter,
    "heir" | "kind" | "owner" | "settings"
> & {
    admins: Record<string, { rights: readonly Right[] }>;
};

/** Whether the member with this key may do this. The relay, the client and the screens all ask it. */
export function may(
    charter: Authority,
    actor: string,
    action: Action,
): boolean {
    const held = rightsOf(charter, actor);
    const posts = held.includes("post") || charter.kind === "group";
    switch (action.type) {
        case "acceptOwnership":
            return actor === charter.heir;
        case "changeSettings":
            return held.includes("settings");
        case "deleteConversation":
            return actor === charter.owner;
        case "deletePost":
            return held.includes("delete") || (action.own && posts);
        case "editPost":
            return held.includes("edit") || (action.own && posts);
        case "findMember":
            return held.includes("manage") || held.includes("appoint");
        case "leave":
            return actor !== charter.owner;
        case "listMembers":
            return charter.kind === "group" || held.includes("manage");
        case "manage":
            return held.includes("manage");
        case "offerOwnership":
            return actor === charter.owner && action.target !== actor;
        case "pin":
            return held.includes("edit");
        case "post":
            return posts;
        case "react":
            return charter.settings.reactions.length > 0;
        case "readLog":
            return held.length > 0;
        case "remove":
            // An admin is demoted first, which takes more than this right.
            return (
                held.includes("manage") && !(action.target in charter.admins)
            );
        case "setRole": {
            const touched = [
                ...rightsOf(charter, action.target),
                ...action.rights,
            ];
            return (
                action.target !== charter.owner &&
                (held.includes("appoint") ||
                    (action.target === actor && held.length > 0)) &&
                touched.every((right) => held.includes(right))
            );
        }
        case "withdrawOffer":
            return actor === charter.owner || actor === charter.heir;
    }
}

export function requirePermission(
    charter: Authority,
    actor: string,
    action: Action,
): void {
    if (may(charter, actor, action)) return;
    throw new ProtocolError(
        "forbidden",
        `Your role does not allow this: ${action.type}`,
    );
}

export function rightsOf(charter: Authority, member: string): readonly Right[] {
    return charter.admins[member]?.rights ?? [];
}
