import { expect, test } from "./support/fixtures.ts";

test("signing up leads to Chats", async ({ signUp }) => {
    const { page } = await signUp("Ann");

    await expect(page.getByRole("tab", { name: "Chats" })).toBeVisible();
});
