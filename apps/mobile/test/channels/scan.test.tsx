import "../support/node-network";
import {
    act,
    configure,
    fireEvent,
    render,
    screen,
} from "@testing-library/react-native";

import { ClientContext } from "../../src/app/hooks";
import { MessengerScope } from "../../src/app/MessengerScope";
import { MainNavigator } from "../../src/navigation/MainNavigator";
import { startWorld } from "../support/world";

const mockCamera = { onBarcodeScanned: undefined };

jest.mock("expo-camera", () => ({
    CameraView(props) {
        Object.assign(mockCamera, props);
        return null;
    },
    useCameraPermissions() {
        const [granted, setGranted] = require("react").useState(false);
        return [
            { canAskAgain: true, granted },
            async () => setGranted(true),
            async () => undefined,
        ];
    },
}));

configure({ asyncUtilTimeout: 60_000 });

let world;
beforeAll(async () => {
    // The clients change their stores whenever the server answers, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    world = await startWorld();
});
afterAll(() => world.close());

const scan = (data) => act(() => mockCamera.onBarcodeScanned({ data }));

test("a phone asks for the camera, passes over other codes, and joins by an invite's QR code", async () => {
    const [ann, bob] = await Promise.all([
        world.person("ann"),
        world.person("bob"),
    ]);
    const { channels } = ann.messenger;
    const id = await channels.create({
        avatarId: null,
        description: "",
        handle: null,
        history: "new-posts",
        name: "Crew",
        visibility: "private",
    });
    const { url } = await channels.invites.create(id, {
        approval: false,
        expiresAt: null,
        maxUses: null,
        name: "Poster",
    });
    await render(
        <ClientContext value={bob.client}>
            <MessengerScope messenger={bob.messenger}>
                <MainNavigator />
            </MessengerScope>
        </ClientContext>,
    );

    await fireEvent.press(await screen.findByRole("tab", { name: "Discover" }));
    await fireEvent.press(
        await screen.findByRole("button", { name: "Scan a QR code" }),
    );
    await fireEvent.press(
        await screen.findByRole("button", { name: "Allow the camera" }),
    );
    await scan("https://menu.example");
    await screen.findByText("That QR code isn't a link to a channel.");
    await scan(url);
    await fireEvent.press(
        await screen.findByRole("button", { name: "Join channel" }),
    );

    await screen.findByRole("button", { name: "Mute" });
    expect(bob.messenger.channels.state.getState().byId.get(id)).toMatchObject({
        role: "subscriber",
        standing: "member",
    });
});
