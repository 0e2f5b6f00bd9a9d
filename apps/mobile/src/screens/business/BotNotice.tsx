import type { ReactElement } from "react";

import { useQuery } from "@tanstack/react-query";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";
import { Banner } from "../../components";
import { useT } from "../../i18n";

/** Tells a customer, before they write, that this account is a bot and who reads the chat. */
export function BotNotice({ userId }: { userId: string }): null | ReactElement {
    const t = useT();
    const { business } = useMessenger();
    const { data: status = "person" } = useQuery({
        ...PERSISTED,
        queryFn: () => business.statusOf(userId),
        queryKey: ["bot-status", userId],
        // A person never becomes a bot.
        staleTime: ({ state }) => (state.data === "person" ? Infinity : 0),
    });
    if (status === "person") return null;
    return (
        <Banner
            icon="hardware-chip-outline"
            text={t(`business.notice.${status}`)}
        />
    );
}
