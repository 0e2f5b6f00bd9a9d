import notifee, { AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";

import { notifier } from "../../src/platform/notifier";
import { presence } from "../../src/platform/presence";

const NOTE = {
    body: "<b>1 & 2</b>",
    category: "Messages",
    conversationId: "chat",
    title: "Bob",
};

afterEach(() => {
    Platform.OS = "ios";
});

test.each([
    ["ios", "<b>1 & 2</b>"],
    ["android", "&lt;b&gt;1 &amp; 2&lt;/b&gt;"],
])(
    "on %s a notification's text stays text, and it has no actions",
    async (os, body) => {
        Platform.OS = os;

        await notifier.show(NOTE);

        const [shown] = notifee.displayNotification.mock.calls[0];
        expect(shown).toMatchObject({ body, id: "chat", title: "Bob" });
        expect([shown.android.actions, shown.ios.categoryId]).toEqual([
            undefined,
            undefined,
        ]);
    },
);

test("rewording does not bring back a notification that was swiped away", async () => {
    notifee.getDisplayedNotifications.mockResolvedValueOnce([{ id: "other" }]);

    await notifier.show({ ...NOTE, quiet: true });

    expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
    ["ios", "NOT_DETERMINED", "askable"],
    ["ios", "DENIED", "blocked"],
    ["ios", "PROVISIONAL", "granted"],
    ["android", "DENIED", "askable"],
    ["android", "AUTHORIZED", "granted"],
])("on %s the status %s is %s", async (os, status, permission) => {
    Platform.OS = os;
    notifee.getNotificationSettings.mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifier.permission()).toBe(permission);
});

test("the permission dialog is an errand, and on Android a refusal is remembered", async () => {
    Platform.OS = "android";
    const errands = [];
    notifee.requestPermission.mockImplementationOnce(async () => {
        errands.push(presence.getState().errands);
        return { authorizationStatus: AuthorizationStatus.DENIED };
    });

    await notifier.ask();

    expect([...errands, presence.getState().errands]).toEqual([1, 0]);
    notifee.getNotificationSettings.mockResolvedValueOnce({
        authorizationStatus: AuthorizationStatus.DENIED,
    });
    expect(await notifier.permission()).toBe("blocked");
});

test("taps are heard at launch, in front and in the background", async () => {
    Platform.OS = "android";
    const taps = [];
    const event = (type, id) => ({ detail: { notification: { id } }, type });
    notifee.getInitialNotification.mockResolvedValueOnce({
        notification: { id: "launch" },
    });

    notifier.onTap((id) => taps.push(id));
    await notifee.onBackgroundEvent.mock.calls[0][0](
        event(EventType.PRESS, "background"),
    );
    notifee.onForegroundEvent.mock.calls[0][0](event(EventType.PRESS, "front"));
    notifee.onForegroundEvent.mock.calls[0][0](
        event(EventType.DISMISSED, "swiped"),
    );

    expect(taps.sort()).toEqual(["background", "front", "launch"]);
});
