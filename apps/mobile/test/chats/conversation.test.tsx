import "../support/node-network";
import { textsOf, until } from "@ems/client/testing";
import {
    act,
    configure,
    fireEvent,
    render,
    screen,
    waitFor,
} from "@testing-library/react-native";
import { AppState } from "react-native";

import { ClientContext } from "../../src/app/hooks";
import { MessengerScope } from "../../src/app/MessengerScope";
import { MainNavigator } from "../../src/navigation/MainNavigator";
import { startWorld } from "../support/world";

jest.mock("expo-screen-capture", () => ({
    ...jest.requireActual("expo-screen-capture"),
    addScreenshotListener: () => ({ remove: jest.fn() }),
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const box = (height) => () => ({ height, width: 390, x: 0, y: 0 });
    return {
        ...jest.requireActual(
            "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
        ),
        measureFirstChildLayout: box(800),
        measureItemLayout: box(50),
        measureParentSize: box(800),
    };
});

configure({ asyncUtilTimeout: 60_000 });

let world;
beforeAll(async () => {
    // The clients change their stores whenever the server answers, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    world = await startWorld();
});
afterAll(() => world.close());

async function moveApp(state) {
    AppState.currentState = state;
    await act(() => {
        for (const [event, listener] of AppState.addEventListener.mock.calls) {
            if (event === "change") listener(state);
        }
    });
}

test("a phone shows a conversation, reads it only in front, and replies from a long press", async () => {
    const [ann, bob] = await Promise.all([
        world.person("ann"),
        world.person("bob"),
    ]);
    await bob.messenger.chats.open(ann.id);
    const id = await bob.messenger.chats.sendText(ann.id, "Eight o'clock?");
    const annsChat = () =>
        ann.messenger.timeline.list.getState().byId.get(bob.id);
    await until(ann.messenger.timeline.list, annsChat);

    await moveApp("background");
    await render(
        <ClientContext value={ann.client}>
            <MessengerScope messenger={ann.messenger}>
                <MainNavigator />
            </MessengerScope>
        </ClientContext>,
    );
    await fireEvent.press(await screen.findByRole("button", { name: /^Bob,/ }));
    expect(await screen.findByText("1 new message")).toBeOnTheScreen();

    await fireEvent(screen.getByText("Eight o'clock?"), "longPress");
    await fireEvent.press(await screen.findByRole("button", { name: "Reply" }));
    await screen.findByText("Replying to Bob");
    await fireEvent.changeText(screen.getByLabelText("Message"), "Yes");
    await fireEvent.press(screen.getByRole("button", { name: "Send" }));
    await screen.findByRole("img", { name: "Delivered" });
    expect(screen.getByText("Bob · Eight o'clock?")).toBeOnTheScreen();
    expect(await textsOf(bob, ann.id)).toEqual(["Eight o'clock?", "Yes"]);
    expect(annsChat().unreadCount).toBe(1);

    await moveApp("active");
    await waitFor(async () => {
        expect(await bob.messenger.timeline.find(ann.id, id)).toMatchObject({
            state: "read",
        });
    });

    await fireEvent.changeText(screen.getByLabelText("Message"), "Unsent");
    await screen.unmount();
    await until(
        ann.messenger.timeline.list,
        () => annsChat().draft?.text === "Unsent",
    );
    expect([...ann.errors, ...bob.errors]).toEqual([]);
});
