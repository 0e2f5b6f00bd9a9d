import { seedMembers } from "@ems/server/testing";

import { back, makeLink, pressRow, shown } from "../support/channels.ts";
import { test } from "../support/chats.ts";
import { expect } from "../support/fixtures.ts";
import { addMember, createGroup } from "../support/groups.ts";
import { press } from "../support/onboarding.ts";

test('check 6: adding one more to a group of 10,000 shows "Group is full"', async ({
    addPeer,
    server,
    signUp,
}) => {
    const [{ page }] = await Promise.all([
        signUp("Ann"),
        addPeer("bob"),
        addPeer("cat"),
    ]);
    await createGroup(page, "Stadium");
    await press(page, "Chat info");
    await pressRow(page, "Invite links");
    seedMembers(server.dataDir, await makeLink(page, "Everyone"), 9998);
    await back(page);

    await pressRow(page, "Add members");
    await addMember(page, "Bob");
    await expect(
        page.getByRole("img", { name: "Bob is a member" }),
    ).toBeVisible();
    await addMember(page, "Cat");
    await expect(shown(page, "Group is full")).toBeVisible();
    expect(
        server.query(
            "select count(*) as count from members where standing = 'member'",
        ),
    ).toEqual([{ count: 10_000 }]);

    await press(page, "Done");
    await expect(
        page.getByRole("button", { name: /^Members\W*10,000/ }),
    ).toBeVisible();
    await pressRow(page, "Members");
    await page
        .getByRole("searchbox", { name: "Name or @handle" })
        .fill("member_9876");
    await expect(
        page.getByRole("button", { name: /^Member 9876,/ }),
    ).toBeVisible();
});
