import "../support/real-network";

import {
    fireEvent,
    render,
    screen,
    waitFor,
} from "@testing-library/react-native";

import { App } from "../../src/App";
import { createAppClient } from "../../src/app/client";
import { startServer } from "../support/server";

jest.mock("react-native-nitro-modules", () =>
    require("../support/native-crypto"),
);
jest.mock("react-native-quick-base64", () => ({}));
jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () =>
    require("../support/native-sqlite"),
);
jest.mock("../../node_modules/expo-secure-store/build/ExpoSecureStore", () => {
    const keychain = new Map();
    return {
        deleteValueWithKeyAsync: async (key) => keychain.delete(key),
        getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
        setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    };
});
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("../../src/app/client", () => {
    const { once } = require("es-toolkit");
    return {
        createAppClient: once(
            jest.requireActual("../../src/app/client").createAppClient,
        ),
    };
});

const PATIENT = { timeout: 60_000 };

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(async () => {
    await createAppClient().close();
    await server.close();
});

async function press(name) {
    await fireEvent.press(await screen.findByRole("button", { name }, PATIENT));
}

async function type(label, text) {
    await fireEvent.changeText(
        await screen.findByLabelText(label, {}, PATIENT),
        text,
    );
}

test("a phone is told its server, signs up and goes online", async () => {
    await render(<App />);
    await press("Continue");

    await type("Server address", "chat.example.com/invite");
    await press("Continue");
    await screen.findByText(/Enter only the server's address/, {}, PATIENT);
    await type("Server address", server.url.replace("http", "https"));
    await press("Continue");
    await screen.findByText(/No messenger server answered/, {}, PATIENT);
    await type("Server address", ` ${server.url.toUpperCase()}/ `);
    await press("Continue");

    await type("E-mail address", "ann@example.com");
    await press("Send code");
    await type("Code", "000000");
    await type("Name", "Ann");
    await type("Handle", "ann");
    await press("Create account");

    await screen.findByRole("button", { name: "Start a chat" }, PATIENT);
    await waitFor(
        () =>
            expect(createAppClient().connection.getState().status).toBe(
                "online",
            ),
        PATIENT,
    );
});
