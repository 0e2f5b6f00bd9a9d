import type { ReactElement } from "react";

import type { ChannelScreenProps } from "./useChannel";

import { Screen, Section } from "../../components";
import { useT } from "../../i18n";
import { TranslationRow } from "../ai/TranslationRow";
import { EditButton, Exits, ShareRow } from "../charters/InfoRows";
import { Status } from "../charters/Status";
import { MuteRow } from "../chats/Mute";
import { PinRow } from "../chats/PinRow";
import { ChannelAbout } from "./ChannelIdentity";
import { PeopleSection, PostsSection } from "./InfoSections";
import { type OpenChannel, WithChannel } from "./WithChannel";

export function ChannelInfoScreen({ route }: ChannelScreenProps): ReactElement {
    return (
        <WithChannel {...route.params}>
            {(open) => <ChannelInfo {...open} />}
        </WithChannel>
    );
}

function ChannelInfo({ channel, charter, chat }: OpenChannel): ReactElement {
    const t = useT();
    const isMember = channel.standing === "member";
    return (
        <Screen
            actions={<EditButton charter={charter} />}
            banner={<Status charter={charter} />}
            title={t("channels.info.title")}
        >
            <ChannelAbout channel={channel} />
            {isMember && (
                <>
                    <ShareRow charter={charter} />
                    <PeopleSection channel={channel} charter={charter} />
                    <PostsSection channel={channel} />
                    <Section label={t("channels.info.forYou")}>
                        <TranslationRow chat={chat} />
                        <MuteRow chat={chat} />
                        <PinRow chat={chat} />
                    </Section>
                </>
            )}
            <Exits charter={charter} />
        </Screen>
    );
}
