import { type Client, createClient } from "@ems/client";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { collectDestinations } from "../navigation/destinations";
import { platform } from "../platform";
import { defaultServer } from "../platform/default-server";
import { announceCalls } from "../screens/calls/announce";
import { announceMessages } from "../screens/notifications/announce";
import { createLocalPush } from "../screens/notifications/push";
import { reportFailure } from "./report";

export function createAppClient(): Client {
    const client = createClient(platform, {
        report: reportFailure,
        serverUrl: defaultServer.url,
    });

    // Online means that our server answers, whatever the system says of the internet.
    onlineManager.setEventListener((setOnline) => {
        const update = (): void => {
            setOnline(client.connection.getState().status !== "offline");
        };
        update();
        return client.connection.subscribe(update);
    });
    AppState.addEventListener("change", (state) => {
        focusManager.setFocused(state === "active");
    });

    const push = createLocalPush(client);
    announceMessages(client, push);
    announceCalls(client, push);
    collectDestinations(push);
    return client;
}
