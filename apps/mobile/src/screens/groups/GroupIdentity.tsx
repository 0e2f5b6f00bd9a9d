import type { Group } from "@ems/client";
import type { ReactElement } from "react";

import { useAvatarUrl } from "../../app/hooks";
import { Identity, Text } from "../../components";
import { type Format, type Translate, useT } from "../../i18n";
import { LinkedText } from "../chats/timeline";

/** The top of a screen about a group. Anyone may join a public one, so it is not called encrypted. */
export function GroupAbout({
    group,
}: {
    group: Pick<Group, "id" | "profile" | "visibility">;
}): ReactElement {
    const t = useT();
    const {
        id,
        profile: { avatarId, description, handle, name },
        visibility,
    } = group;
    const isPrivate = visibility === "private";
    return (
        <>
            <Identity
                detail={
                    isPrivate
                        ? t("channels.encrypted")
                        : `${t("channels.visibility.public")} · @${handle ?? ""}`
                }
                detailIcon={isPrivate ? "lock-closed" : undefined}
                id={id}
                name={name}
                uri={useAvatarUrl(avatarId)}
            />
            {description !== "" && (
                <Text selectable>
                    <LinkedText text={description} />
                </Text>
            )}
        </>
    );
}

/** "10,000 members". */
export function headcount(t: Translate, format: Format, count: number): string {
    return t("groups.members", { count, total: format.number(count) });
}
