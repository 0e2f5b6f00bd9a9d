import {
    type Channels,
    CHARTER_LIMITS,
    type Listing,
    normalizeTyped,
    parseInvite,
} from "@ems/client";
import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { sumBy } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";
import {
    Avatar,
    Button,
    EmptyState,
    Icon,
    ListControls,
    ListRow,
    PagedList,
    SearchField,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useSettled } from "../../lib/useSettled";
import { useStack } from "../../navigation/useStack";
import { audience } from "../channels/ChannelIdentity";
import { isCurrent, useChannelAvatar } from "../channels/useChannel";
import { useCharter } from "../charters/useCharter";
import { useOpenChat } from "../chats/useOpenChat";
import { headcount } from "../groups/GroupIdentity";

type Page = Awaited<ReturnType<Channels["discover"]>>;

/** Even part of a link may hold its secret, so such text is never sent as a search. */
const LINK_LIKE = /ems:|join\/|\?server=|[\w-]{43}/i;

/** Popular public channels and groups, and a search, whose field also takes a pasted link. */
export function ChannelDirectory(): ReactElement {
    const t = useT();
    const stack = useStack();
    const [typed, setTyped] = useState("");
    const settled = useSettled(typed);

    function take(text: string): void {
        const isPasted = text.length > typed.length + 1;
        if (isPasted && parseInvite(text)) open(text);
        else setTyped(text);
    }

    function open(target: string): void {
        setTyped("");
        stack.navigate("ChannelPreview", { target });
    }

    return (
        <>
            <ListControls>
                <SearchField
                    label={t("discover.search")}
                    onChangeText={take}
                    value={typed}
                />
            </ListControls>
            {LINK_LIKE.test(normalizeTyped(settled)) ? (
                <TypedLink onOpen={open} text={settled} />
            ) : (
                <Listings
                    query={settled.trim().slice(0, CHARTER_LIMITS.queryLength)}
                />
            )}
        </>
    );
}

function ListingRow({
    listing,
    onJoined,
}: {
    listing: Listing;
    onJoined: () => void;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const format = useFormat();
    const { channels, groups } = useMessenger();
    const openChat = useOpenChat();
    const { handle, id, kind, memberCount, name } = listing;
    const isGroup = kind === "group";
    const isIn = isCurrent(useCharter(id));
    const avatar = useChannelAvatar(id, listing);
    const join = useAction(async () => {
        await (isGroup ? groups : channels).join(id);
        onJoined();
    });
    return (
        <ListRow
            action={
                !isIn && (
                    <Button
                        accessibleName={t("discover.joinName", { name })}
                        busy={join.pending}
                        compact
                        label={t("discover.join")}
                        onPress={join.run}
                        variant="outline"
                    />
                )
            }
            leading={<Avatar {...avatar} />}
            onPress={() => {
                if (isIn) openChat({ id, type: kind });
                else stack.navigate("ChannelPreview", { target: id });
            }}
            subtitle={`@${handle ?? ""} · ${(isGroup ? headcount : audience)(t, format, memberCount)}`}
            title={name}
            titleIcon={isGroup ? "people" : undefined}
            trailing={
                isIn && (
                    <Icon
                        label={t("discover.joined")}
                        name="checkmark"
                        tone="success"
                    />
                )
            }
        />
    );
}

function Listings({ query }: { query: string }): ReactElement {
    const t = useT();
    const { channels } = useMessenger();
    const scope = query === "" ? "popular" : "results";
    const listings = useInfiniteQuery({
        ...(query === "" && PERSISTED),
        // A tab stays mounted, so this is what fetches again on coming back to it.
        enabled: useIsFocused(),
        getNextPageParam: ({ more }: Page, pages: Page[]) =>
            more ? sumBy(pages, (page) => page.listings.length) : undefined,
        initialPageParam: 0,
        placeholderData: keepPreviousData,
        queryFn: ({ pageParam }) => channels.discover(query, pageParam),
        queryKey: ["discover", query],
        select: ({ pages }) => pages.flatMap((page) => page.listings),
    });
    return (
        <PagedList
            empty={
                <EmptyState
                    body={t(`discover.${scope}.empty.body`)}
                    icon={query === "" ? "compass-outline" : "search"}
                    title={t(`discover.${scope}.empty.title`)}
                />
            }
            idOf={({ id }) => id}
            key={query}
            label={t(`discover.${scope}.label`)}
            query={listings}
            renderItem={(listing) => (
                <ListingRow
                    key={listing.id}
                    listing={listing}
                    onJoined={() => void listings.refetch()}
                />
            )}
        />
    );
}

function TypedLink({
    onOpen,
    text,
}: {
    onOpen: (target: string) => void;
    text: string;
}): ReactElement {
    const t = useT();
    if (!parseInvite(text))
        return (
            <EmptyState
                body={t("errors.link_invalid")}
                icon="unlink-outline"
                title={t("channels.preview.ended.link_invalid")}
            />
        );
    return (
        <EmptyState
            action={{
                label: t("discover.link.open"),
                onPress() {
                    onOpen(text);
                },
            }}
            icon="link-outline"
            title={t("discover.link.title")}
        />
    );
}
