import { startTestServer } from "@ems/server/testing";
import { expect, onTestFinished } from "vitest";

import type { DeviceOptions, TestDevice } from "./device.ts";
import type { Person } from "./people.ts";

import { startDevice } from "./device.ts";
import { addDevice, reachStage, signIn, signUp, whenReady } from "./people.ts";

/** A server and its devices for one test, which fails if any of them reported an error. */
export async function createWorld(
    options?: Parameters<typeof startTestServer>[0],
) {
    const server = await startTestServer(options);
    const devices: TestDevice[] = [];
    onTestFinished(async () => {
        await Promise.all(devices.map((device) => device.close()));
        await server.close();
        expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
    });

    async function track<Device extends TestDevice>(starting: Promise<Device>) {
        const device = await starting;
        devices.push(device);
        return device;
    }

    const person = (handle: string, options?: DeviceOptions) =>
        track(signUp(server.url, handle, options));

    return {
        addDevice: (owner: Person, options?: DeviceOptions) =>
            track(addDevice(server.url, owner, options)),
        /** A fresh install, not signed in. */
        device: (options?: DeviceOptions) =>
            track(startDevice(server.url, options)),
        /** Ann and Bob, with their chat open on Ann's side. */
        async pair() {
            const [ann, bob] = await Promise.all([
                person("ann"),
                person("bob"),
            ]);
            await ann.messenger.chats.open(bob.id);
            return { ann, bob };
        },
        person,
        server,
        /** A new device takes the account with only a sign-in code, which signs the owner's out. */
        async startFresh(owner: Person) {
            const device = await track(startDevice(server.url));
            await signIn(device, owner.handle);
            await reachStage(device, "needs-key");
            await device.messenger.account.startFresh();
            await reachStage(owner, "signed-out");
            return whenReady(device, owner.handle);
        },
        track,
    };
}
