import type { AccountState, Message, ReadonlyStore } from "../../src/index.ts";
import type { DeviceOptions, TestDevice } from "./device.ts";

import { textOf } from "../../src/index.ts";
import { startDevice } from "./device.ts";

export interface Person extends TestDevice {
    handle: string;
    id: string;
}

/** Signs the same person in on another device, with their recovery code. */
export async function addDevice(
    serverUrl: string,
    person: Person,
    options?: DeviceOptions,
): Promise<Person> {
    const device = await startDevice(serverUrl, options);
    await signIn(device, person.handle);
    await reachStage(device, "needs-key");
    await device.messenger.account.restoreWithRecoveryCode(
        person.messenger.devices.recoveryCode(),
    );
    return whenReady(device, person.handle);
}

/** The whole conversation as this device has it, oldest first. */
export async function messagesOf(
    device: TestDevice,
    conversationId: string,
): Promise<readonly Message[]> {
    const window = device.messenger.timeline.open(conversationId);
    await until(window.state, ({ status }) => status !== "loading");
    while (window.state.getState().hasOlder) await window.loadOlder();
    while (window.state.getState().hasNewer) await window.loadNewer();
    window.close();
    return window.state.getState().messages;
}

export async function reachStage(
    device: TestDevice,
    stage: AccountState["stage"],
): Promise<void> {
    const reached = await until(
        device.messenger.account.state,
        (now) => now.stage === stage || now.stage === "stalled",
    );
    if (reached.stage !== stage) throw new Error(JSON.stringify(reached));
}

export async function signIn(
    device: TestDevice,
    handle: string,
): Promise<void> {
    const address = { email: `${handle}@example.com` };
    await device.client.signIn.requestCode(address);
    await device.client.signIn.verifyCode(address, "000000");
}

/** A new account on a new device, online. Its name is its handle with a capital. */
export async function signUp(
    serverUrl: string,
    handle: string,
    options?: DeviceOptions,
): Promise<Person> {
    const device = await startDevice(serverUrl, options);
    await signIn(device, handle);
    await reachStage(device, "needs-profile");
    const displayName = handle.replace(/^./, (first) => first.toUpperCase());
    await device.messenger.profile.change({ displayName, handle });
    return whenReady(device, handle);
}

/** Each message's text, or its kind in brackets if it has none. */
export async function textsOf(
    device: TestDevice,
    conversationId: string,
): Promise<string[]> {
    const messages = await messagesOf(device, conversationId);
    return messages.map(
        ({ content }) => textOf(content) || `[${content.kind}]`,
    );
}

export function until<State>(
    store: ReadonlyStore<State>,
    holds: (state: State) => unknown,
): Promise<State> {
    return new Promise((resolve) => {
        const stop = store.subscribe(check);
        function check(state: State): void {
            if (!holds(state)) return;
            stop();
            resolve(state);
        }
        check(store.getState());
    });
}

export async function whenReady(
    device: TestDevice,
    handle: string,
): Promise<Person> {
    await reachStage(device, "ready");
    await until(device.client.connection, ({ status }) => status === "online");
    const { account } = device.messenger.profile.state.getState();
    return Object.assign(device, { handle, id: account?.id ?? "" });
}
