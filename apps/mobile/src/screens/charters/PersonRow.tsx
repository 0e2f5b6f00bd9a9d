import type { Profile, Right } from "@ems/client";
import type { ReactElement, ReactNode } from "react";

import type { AvatarProps } from "../../components";

import { Avatar, ListRow, Tag } from "../../components";
import { useT } from "../../i18n";
import { useAvatars } from "../../lib/useAvatars";
import { roleName } from "./rights";

export interface Person {
    isOwner: boolean;
    memberKey: string;
    /** Null once the account is deleted. */
    profile: null | Profile;
    rights: readonly Right[];
}

interface Props {
    action?: ReactNode;
    /** Follows the handle. */
    note?: string | undefined;
    onPress?: (() => void) | undefined;
    person: Person;
}

export function PersonRow({
    action,
    note,
    onPress,
    person,
}: Props): ReactElement {
    const t = useT();
    const avatar = usePersonAvatar(person);
    const role = person.rights.length > 0 && roleName(t, person);
    const subtitle = [person.profile && `@${person.profile.handle}`, note]
        .filter(Boolean)
        .join(" · ");
    return (
        <ListRow
            accessibleName={[avatar.name, subtitle, role]
                .filter(Boolean)
                .join(", ")}
            action={action}
            leading={<Avatar {...avatar} />}
            onMenu={onPress}
            onPress={onPress}
            subtitle={subtitle}
            title={avatar.name}
            trailing={
                role && (
                    <Tag
                        label={role}
                        tone={person.isOwner ? "accent" : "secondary"}
                    />
                )
            }
        />
    );
}

export function usePersonAvatar({
    memberKey,
    profile,
}: Pick<Person, "memberKey" | "profile">): AvatarProps {
    const t = useT();
    const { ofPerson } = useAvatars();
    return profile
        ? ofPerson(profile)
        : { id: memberKey, name: t("charters.deletedAccount") };
}
