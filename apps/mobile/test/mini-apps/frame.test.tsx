import { render, screen, waitFor } from "@testing-library/react-native";
import {
    getCurrentPositionAsync,
    requestForegroundPermissionsAsync,
} from "expo-location";

import { roughLocation } from "../../src/platform/location";
import { MiniAppFrame } from "../../src/platform/MiniAppFrame";
import { presence } from "../../src/platform/presence";
import { offerFormSchema } from "../../src/screens/mini-apps/developer/offer-form";

const APP = { origin: "https://tea.example", url: "https://tea.example/shop" };

async function showFrame() {
    const [bridge, onFailure] = [jest.fn(), jest.fn()];
    await render(
        <MiniAppFrame app={APP} bridge={bridge} onFailure={onFailure} />,
    );
    return { bridge, onFailure, ...screen.root.props };
}

test("the web view stays at the registered origin", async () => {
    const { onFailure, onLoadStart, onShouldStartLoadWithRequest } =
        await showFrame();
    const allowed = [
        "https://tea.example/cart?id=1",
        "https://tea.example.evil.example/",
        "https://tea.example@evil.example/",
        "http://tea.example/",
        "file:///data/ems.sqlite",
        "ems://join/x",
    ].filter((url) => onShouldStartLoadWithRequest({ url }));
    onLoadStart({ nativeEvent: { url: "https://evil.example/posted" } });

    expect(allowed).toEqual(["https://tea.example/cart?id=1"]);
    expect(onFailure).toHaveBeenCalledTimes(1);
});

test("the bridge hears the origin of the frame that spoke", async () => {
    const { bridge, onMessage } = await showFrame();
    for (const url of ["https://ads.example/x", "about:srcdoc", APP.url])
        onMessage({ nativeEvent: { data: "call", url } });

    await waitFor(() => {
        expect(bridge.mock.calls.map(([origin]) => origin)).toEqual([
            "https://ads.example",
            "",
            APP.origin,
        ]);
    });
});

test("location is asked for on an errand, and not read if refused", async () => {
    let errands;
    requestForegroundPermissionsAsync.mockImplementation(async () => {
        ({ errands } = presence.getState());
        return { granted: false };
    });

    expect(await roughLocation()).toBe("refused");
    expect(errands).toBe(1);
    expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
    ["11.5, -104.9", { latitude: 11.5, longitude: -104.9 }],
    ["１１．５，１０４．９", { latitude: 11.5, longitude: 104.9 }],
    ["11,5 104,9", { latitude: 11.5, longitude: 104.9 }],
    ["11,5", undefined],
    ["104.9, 11.5", undefined],
    ["", undefined],
])("an offer's position %j reads as %j", (typed, point) => {
    expect(offerFormSchema.shape.position.safeParse(typed).data).toEqual(point);
});
