import { expect, test } from "vitest";

import { channelsOf, expectTexts, post } from "../channels/support.ts";
import { createPhone, PIN } from "../lock/phone.ts";
import { until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

test("a locked app is told of posts that came while its socket was down, and not of those it has", async () => {
    const world = await createWorld();
    const phone = createPhone();
    const [ann, bob] = await Promise.all([
        world.person("ann"),
        world.person("bob", { adapt: phone.adapt }),
    ]);
    const ids = [];
    for (const handle of ["stored", "quiet", "missed"]) {
        const id = await channelsOf(ann).create({
            avatarId: null,
            description: "",
            handle,
            history: "last-30-days",
            name: handle,
            visibility: "public",
        });
        await channelsOf(bob).join(
            channelsOf(ann).state.getState().byId.get(id).shareUrl,
        );
        ids.push(id);
    }
    const [stored, quiet, missed] = ids;
    await post(ann, stored, "unread, but here");
    await expectTexts(bob, stored, ["unread, but here"]);
    await bob.client.lock.setPasscode("pin", PIN);
    bob.setOnline(false);
    await bob.restart();
    await until(bob.client.connection, ({ status }) => status === "offline");
    phone.show("background");
    const notices = [];
    bob.client.notifications.onNotice((notice) => notices.push(notice));

    await post(ann, quiet, "hush", { silent: true });
    await post(ann, missed, "news");
    bob.setOnline(true);
    await expect.poll(() => notices).not.toEqual([]);
    await ann.messenger.chats.open(bob.id);
    await ann.messenger.chats.sendText(bob.id, "last");

    await expect
        .poll(() => notices)
        .toEqual([{ conversationId: missed }, { conversationId: ann.id }]);
});
