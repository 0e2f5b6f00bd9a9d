import "../support/node-network";

import { signUp, until } from "@ems/client/testing";
import notifee from "@notifee/react-native";
import {
    configure,
    fireEvent,
    render,
    screen,
    waitFor,
} from "@testing-library/react-native";
import { enableAppSwitcherProtectionAsync } from "expo-screen-capture";
import { Linking } from "react-native";

import { ClientGate } from "../../src/app/ClientGate";
import { ClientContext } from "../../src/app/hooks";
import { collectDestinations } from "../../src/navigation/destinations";
import { biometrics } from "../../src/platform/biometrics";
import { presence } from "../../src/platform/presence";
import { announceMessages } from "../../src/screens/notifications/announce";
import { createLocalPush } from "../../src/screens/notifications/push";
import { startServer } from "../support/server";
import { keychain } from "./sensor";

jest.mock(
    "../../node_modules/expo-secure-store/build/ExpoSecureStore",
    () => require("./sensor").keychain,
);
jest.mock(
    "../../node_modules/expo-local-authentication/build/ExpoLocalAuthentication",
    () => require("./sensor").hardware,
);
jest.mock("expo-crypto", () => ({
    getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-screen-capture", () => ({
    ...jest.requireActual("expo-screen-capture"),
    disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
    enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));

configure({ asyncUtilTimeout: 60_000 });

const PIN = "482916";
const show = (visibility) => presence.setState({ visibility });
let ann;
let server;
let count = 0;

beforeAll(async () => {
    // The client changes its stores whenever the server answers, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    server = await startServer();
});
afterAll(() => server.close());

/** Ann's iPhone at launch, with a PIN and Face ID. */
beforeEach(async () => {
    show("foreground");
    ann = await signUp(server.url, `ann${++count}`, {
        adapt: (node) => ({ ...node, biometrics, presence }),
    });
    const { lock } = ann.client;
    await lock.setPasscode("pin", PIN);
    await lock.confirm(PIN);
    await lock.enableBiometrics("Unlock");
    await ann.restart();
    keychain.getValueWithKeyAsync.mockClear();
});
afterEach(() => ann.close());

const launch = () =>
    render(
        <ClientContext value={ann.client}>
            <ClientGate />
        </ClientContext>,
    );
const press = async (name) =>
    fireEvent.press(await screen.findByRole("button", { name }));
const refuseOnce = (message) =>
    keychain.getValueWithKeyAsync.mockRejectedValueOnce(new Error(message));
const typePin = () =>
    fireEvent.changeText(
        screen.getByTestId("digit-keys", { includeHiddenElements: true }),
        PIN,
    );

test("Face ID is asked once, and a cancel leaves a keypad that never speaks its digits", async () => {
    refuseOnce("User canceled the operation.");
    await launch();
    await screen.findByText(
        "Unlocking with Face ID was cancelled. Use your PIN.",
    );

    for (const digit of PIN.slice(0, 3)) await press(digit);
    await screen.findByLabelText("3 digits entered");
    for (const digit of PIN.slice(3)) await press(digit);

    await screen.findByRole("button", { name: "Start a chat" });
    expect(keychain.getValueWithKeyAsync).toHaveBeenCalledTimes(1);
});

test("the app switcher gets a cover, and a screen reader nothing", async () => {
    await launch();
    await screen.findByRole("button", { name: "Start a chat" });

    show("inactive");

    await waitFor(() =>
        expect(
            screen.queryByRole("button", { name: "Start a chat" }),
        ).toBeNull(),
    );
    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test("a new face needs the PIN, and then Face ID is offered again", async () => {
    await biometrics.forget();
    await launch();
    await screen.findByText(
        "The fingerprints or face saved on this device changed. Use your PIN.",
    );

    await typePin();
    await screen.findByText("Unlock with Face ID again?");
    await press("Turn on");
    await until(ann.client.lock.state, (state) => state.biometrics === "on");
    ann.client.lock.lockNow();
    await press("Unlock with Face ID");

    await until(ann.client.state, ({ status }) => status === "open");
    expect(ann.client.lock.state.getState().wrongTries).toBe(0);
});

test("an invite link waits for the PIN, and then opens", async () => {
    refuseOnce("Lockout. Too many attempts");
    Linking.getInitialURL.mockResolvedValueOnce(
        `ems://join/${"A".repeat(43)}?server=https%3A%2F%2Fchat.example.org`,
    );
    collectDestinations(createLocalPush(ann.client));
    await launch();
    await screen.findByText(
        "Face ID is blocked after too many tries. Use your PIN.",
    );

    await typePin();

    expect(await screen.findByText(/another server/)).toBeOnTheScreen();
});

test("locking takes sender and text out of a notification that is showing", async () => {
    await launch();
    await screen.findByRole("button", { name: "Start a chat" });
    announceMessages(ann.client, createLocalPush(ann.client));
    const bob = await signUp(server.url, "bob");
    const shown = () =>
        notifee.displayNotification.mock.calls.map(([{ body, title }]) => [
            title,
            body,
        ]);
    notifee.getDisplayedNotifications.mockResolvedValue([{ id: bob.id }]);
    show("background");

    await bob.messenger.chats.open(ann.id);
    await bob.messenger.chats.sendText(ann.id, "hello");
    await waitFor(() => expect(shown()).toEqual([["Bob", "hello"]]));
    ann.client.lock.lockNow();

    await waitFor(() =>
        expect(shown().at(-1)).toEqual(["New message", undefined]),
    );
    await bob.close();
});
