import { parseContactCode, parseInvite, SECOND_MS } from "@ems/client";
import {
    type NavigationContainerRef,
    StackActions,
} from "@react-navigation/native";
import isMatch from "es-toolkit/compat/isMatch";
import { useEffect } from "react";
import { Linking } from "react-native";
import { createStore, useStore } from "zustand";

import type { Push } from "../screens/notifications/push";
import type { StackRoutes } from "./stack";

import { useMessenger } from "../app/hooks";

type Destination = { conversationId: string } | { link: string };

/** A first message from someone has no chat until the app has caught up. */
const CATCH_UP_MS = 15 * SECOND_MS;

const waiting = createStore<{ destination?: Destination | undefined }>(
    () => ({}),
);

/** Holds the latest link or notification tap until there is a navigator: after unlock, or sign-in. */
export function collectDestinations(push: Push): void {
    function follow(link: null | string | undefined): void {
        if (link && (parseInvite(link) ?? parseContactCode(link)))
            waiting.setState({ destination: { link } });
    }
    void Linking.getInitialURL().then(follow);
    Linking.addEventListener("url", ({ url }) => {
        follow(url);
    });
    push.onTap((conversationId) => {
        waiting.setState({ destination: { conversationId } });
    });
}

export function useDestinations(
    navigation: NavigationContainerRef<StackRoutes> | undefined,
): void {
    const { destination } = useStore(waiting);
    const type = useStore(useMessenger().timeline.list, ({ byId }) =>
        destination && "conversationId" in destination
            ? byId.get(destination.conversationId)?.type
            : undefined,
    );

    useEffect(() => {
        if (!destination || !navigation) return;
        if ("link" in destination) {
            const { link } = destination;
            if (parseContactCode(link))
                open(navigation, "ContactCode", { code: link });
            else open(navigation, "ChannelPreview", { target: link });
        } else if (type === "channel") {
            open(navigation, "Channel", {
                channelId: destination.conversationId,
            });
        } else if (type) {
            open(navigation, "Conversation", {
                chatId: destination.conversationId,
            });
        } else {
            const giveUp = setTimeout(forget, CATCH_UP_MS);
            return () => {
                clearTimeout(giveUp);
            };
        }
        forget();
        return undefined;
    }, [destination, navigation, type]);
}

function forget(): void {
    waiting.setState({ destination: undefined });
}

/** On top of wherever the user was, so that going back loses nothing. */
function open<Name extends keyof StackRoutes>(
    navigation: NavigationContainerRef<StackRoutes>,
    name: Name,
    params: object & StackRoutes[Name],
): void {
    const isThere = isMatch(navigation.getCurrentRoute() ?? {}, {
        name,
        params,
    });
    if (!isThere) navigation.dispatch(StackActions.push(name, params));
}
