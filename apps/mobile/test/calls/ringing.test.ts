import "../support/node-network";
import { until } from "@ems/client/testing";
import notifee from "@notifee/react-native";
import { waitFor } from "@testing-library/react-native";

import { rtc } from "../../src/platform/calls/rtc";
import { announceCalls } from "../../src/screens/calls/announce";
import { createLocalPush } from "../../src/screens/notifications/push";
import { startWorld } from "../support/world";
import { inCallManager } from "./native";

jest.mock("../../src/platform/presence", () => ({
    onErrand: (task) => task(),
    presence: require("zustand/vanilla").createStore(() => ({
        errands: 0,
        visibility: "background",
    })),
}));

const latest = () =>
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
const eventually = (check) => waitFor(check, { timeout: 20_000 });

test("a phone in a pocket rings with the name, without it once locked, and then says that it was missed", async () => {
    const world = await startWorld();
    try {
        const ann = await world.person("ann", {
            adapt: (platform) => ({ ...platform, rtc }),
        });
        const bob = await world.person("bob");
        await bob.client.lock.setPasscode("pin", "482916");
        await bob.messenger.chats.open(ann.id);
        await ann.messenger.chats.open(bob.id);
        announceCalls(bob.client, createLocalPush(bob.client));

        ann.client.calls.start(bob.id, { video: false });
        await eventually(() =>
            expect(latest()).toMatchObject({
                body: "Incoming call",
                title: "Ann",
            }),
        );
        expect(inCallManager.startRingtone).toHaveBeenCalledTimes(1);

        bob.client.lock.lockNow();
        await eventually(() =>
            expect(latest()).toMatchObject({ title: "Incoming call" }),
        );
        expect(JSON.stringify(latest())).not.toContain("Ann");

        await until(
            ann.client.calls.state,
            ({ call }) => call?.phase === "calling",
        );
        ann.client.calls.hangUp();
        await eventually(() =>
            expect(latest()).toMatchObject({ title: "Missed call" }),
        );
        expect(notifee.cancelNotification).toHaveBeenCalledWith("call-ring");
        expect(inCallManager.stopRingtone).toHaveBeenCalledTimes(1);
    } finally {
        await world.close();
    }
});
