import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import {
    Contact,
    getPermissionsAsync,
    requestPermissionsAsync,
} from "expo-contacts";
import { createStore } from "zustand";

import { OverlayHost } from "../../src/components";
import { ContactsScreen } from "../../src/screens/contacts/ContactsScreen";

const BOB = { avatarId: null, displayName: "Bob", handle: "bob", id: "b" };
const mockMessenger = {
    contacts: { state: createStore(() => ({ contacts: [] })) },
    finder: {
        inAddressBook: jest.fn(async () => [
            { name: "Bobby Tables", profile: BOB },
        ]),
    },
};

jest.mock("../../src/app/hooks", () => ({
    useMessenger: () => mockMessenger,
    useOwnAccount: () => ({ handle: "ann" }),
}));
jest.mock("@react-navigation/native", () => ({
    ...jest.requireActual("@react-navigation/native"),
    useNavigation: () => ({ canGoBack: () => false }),
}));

async function askAndHear(status) {
    getPermissionsAsync.mockResolvedValue({ status: "undetermined" });
    requestPermissionsAsync.mockImplementation(async () => {
        getPermissionsAsync.mockResolvedValue({ status });
    });
    Contact.getAllDetails.mockResolvedValue([
        {
            emails: [{ address: "bob@example.com" }],
            fullName: "Bobby Tables",
            phones: [{ number: "020 7946 0958" }, {}],
        },
    ]);
    await render(
        <QueryClientProvider client={queries}>
            <OverlayHost>
                <ContactsScreen />
            </OverlayHost>
        </QueryClientProvider>,
    );
    await fireEvent.press(
        await screen.findByText("Find people you know", {}, PATIENT),
    );
    expect(Contact.getAllDetails).not.toHaveBeenCalled();
    await fireEvent.press(await screen.findByText("Continue", {}, PATIENT));
}

const PATIENT = { timeout: 60_000 };
const queries = new QueryClient();
afterEach(() => {
    queries.clear();
});

test("with permission, Contacts lists who in the address book is here", async () => {
    await askAndHear("granted");
    expect(await screen.findByText("Bobby Tables", {}, PATIENT)).toBeVisible();
    expect(mockMessenger.finder.inAddressBook.mock.calls[0][0]).toEqual([
        {
            addresses: ["020 7946 0958", "bob@example.com"],
            name: "Bobby Tables",
        },
    ]);
});

test('with permission denied, it offers "Add by handle" only', async () => {
    await askAndHear("denied");
    await screen.findByText(/phone's settings/, {}, PATIENT);
    expect(screen.getAllByRole("button")).toEqual([
        screen.getByRole("button", { name: /Add by handle/ }),
    ]);
    expect(Contact.getAllDetails).not.toHaveBeenCalled();
});
