import { expectAccessible } from "./support/axe.ts";
import { expect, test } from "./support/fixtures.ts";
import {
    expectChats,
    field,
    openTab,
    press,
    signIn,
} from "./support/onboarding.ts";

test("check 1: a fresh install signs up with a new e-mail and shows the empty Chats", async ({
    signUp,
}) => {
    const { page } = await signUp("Ann");

    await expect(
        page.getByRole("button", { name: "Start a chat" }),
    ).toBeVisible();

    await page.reload();
    await expect(
        page.getByRole("button", { name: "Start a chat" }),
    ).toBeVisible();
});

test("messy input is taken as meant, and bad input is explained beside its field", async ({
    openDevice,
    signUp,
}) => {
    await signUp("Bob");
    const page = await openDevice();
    const problem = page.getByRole("main").getByRole("alert");
    await expect(page.getByRole("radio", { name: "English" })).toBeChecked();
    await expectAccessible(page);
    await press(page, "Continue");

    await field(page, "E-mail address").fill("ann@example");
    await press(page, "Send code");
    await expect(problem).toHaveText(/Enter an e-mail address/);
    await expectAccessible(page);
    await field(page, "E-mail address").fill(" Ann@Example.COM ");
    await press(page, "Send code");

    await expect(page.getByText("The code is 000000.")).toBeVisible();
    await field(page, "Code").fill("123456");
    await expect(problem).toHaveText(/That code isn't right/);
    await press(page, "Send a new code");
    await expect(field(page, "Code")).toBeEmpty();
    await field(page, "Code").fill("０００ ０００");

    await field(page, "Handle").fill("@BOB");
    await expect(problem).toHaveText(/That handle is taken/);
    await field(page, "Handle").fill(" @Ａnn ");
    await expect(page.getByText("@ann is free.")).toBeVisible();
    await press(page, "Create account");
    await expect(problem).toHaveText("Enter a name.");
    await expectAccessible(page);
    await field(page, "Name").fill("  Ann   Lee ");
    await press(page, "Create account");

    await openTab(page, "Me");
    await expectAccessible(page);
    await press(page, /^Profile/);
    await expect(field(page, "Name")).toHaveValue("Ann Lee");
    await expect(field(page, "Handle")).toHaveValue("ann");
    await expect(page.getByText("ann@example.com")).toBeVisible();
});

test("a phone number signs up too, through an outage and a reload", async ({
    openDevice,
    server,
}) => {
    const page = await openDevice();
    await press(page, "Continue");
    await page.getByRole("radio", { name: "Phone" }).click();
    await field(page, "Phone number").fill("012 345 678");
    await press(page, "Send code");
    await expect(page.getByRole("alert")).toHaveText(/country code/);

    await server.stop();
    await field(page, "Phone number").fill("+855 12 345 678");
    await press(page, "Send code");
    await expect(page.getByText("The server can't be reached")).toBeVisible();
    await server.restart();
    await press(page, "Send code");
    await expect(page.getByText("+85512345678")).toBeVisible();
    await field(page, "Code").fill("000000");
    await expect(field(page, "Name")).toBeVisible();

    await page.reload();
    await field(page, "Name").fill("Dara");
    await field(page, "Handle").fill("dara");
    await field(page, "Handle").press("Enter");
    await expectChats(page);
});

test("a signed-out device takes its owner back, and someone else only once erased", async ({
    signUp,
}) => {
    const { email, page } = await signUp("Ann");
    async function signOut() {
        await openTab(page, "Me");
        await press(page, /^Sign out Your chats/);
        await press(page, "Sign out");
        await expect(
            page.getByText("Your chats are still on it."),
        ).toBeVisible();
    }

    await signOut();
    await signIn(page, "bob@example.com");
    await press(page, "Keep them and sign out");
    await signIn(page, email);
    await expectChats(page);

    await signOut();
    await signIn(page, "bob@example.com");
    await press(page, "Erase this device");
    await press(page, "Erase");
    await press(page, "Continue");
    await signIn(page, "bob@example.com");
    await expect(field(page, "Name")).toBeEmpty();
});

test("a second tab offers Use here, and the chats move back and forth", async ({
    server,
    signUp,
}) => {
    const { page: first } = await signUp("Ann");
    const second = await first.context().newPage();
    await second.goto(server.url);

    await press(second, "Use here");
    await expectChats(second);
    await expect(first.getByRole("tab")).toHaveCount(0);

    await press(first, "Use here");
    await expectChats(first);
    await expect(
        second.getByRole("heading", { name: "In use in another tab" }),
    ).toBeVisible();

    await first.close();
    await press(second, "Use here");
    await expectChats(second);
});
