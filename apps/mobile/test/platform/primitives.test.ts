import { createNoblePrimitives } from "@ems/client/platform";

import { primitives as phone } from "../../src/platform/primitives";

jest.mock("react-native-nitro-modules", () =>
    require("../support/native-crypto"),
);
jest.mock("react-native-quick-base64", () => ({}));

const browser = createNoblePrimitives((bytes) => bytes);

async function expectAgreement(operation) {
    expect([...(await operation(phone))]).toEqual([
        ...(await operation(browser)),
    ]);
}

/** Bytes from the middle of a larger buffer, as a decoded frame holds them. */
function view(length, seed = 1) {
    const buffer = Uint8Array.from(
        { length: length + 10 },
        (_, index) => index * 7 + seed,
    );
    return buffer.subarray(3, 3 + length);
}

describe.each([0, 1, 300])("with inputs of %i bytes", (length) => {
    const data = view(length);

    test("hashes and key derivation agree with the browser", async () => {
        await expectAgreement((each) => each.sha256(data));
        await expectAgreement((each) => each.hmacSha256(view(32), data));
        await expectAgreement((each) =>
            each.hkdfSha256(view(32), data, data, 80),
        );
        await expectAgreement((each) =>
            each.argon2id(data, view(16), {
                memoryKiB: 8,
                parallelism: 1,
                passes: 2,
            }),
        );
    });

    test("the cipher agrees, and refuses a changed or short ciphertext", async () => {
        const input = { associatedData: data, key: view(32), nonce: view(12) };
        const sealed = browser.chachaEncrypt(input, data);
        const changed = sealed.map((byte, index) =>
            index === 0 ? ~byte : byte,
        );

        await expectAgreement((each) => each.chachaEncrypt(input, data));
        await expectAgreement((each) => each.chachaDecrypt(input, sealed));
        expect(phone.chachaDecrypt(input, changed)).toBeUndefined();
        expect(
            phone.chachaDecrypt(input, sealed.subarray(0, 15)),
        ).toBeUndefined();
    });

    test("signatures agree, and hold only for their key", async () => {
        const signature = browser.ed25519Sign(view(32), data);
        const verify = (secret) =>
            phone.ed25519Verify(
                phone.ed25519PublicKey(secret),
                data,
                signature,
            );

        await expectAgreement((each) => each.ed25519Sign(view(32), data));
        expect([verify(view(32)), verify(view(32, 2))]).toEqual([true, false]);
    });
});

test("key exchange agrees, and refuses a low-order key", async () => {
    await expectAgreement((each) =>
        each.x25519(view(32), each.x25519PublicKey(view(32, 2))),
    );
    expect(phone.x25519(view(32), new Uint8Array(32))).toBeUndefined();
});

test("random bytes have the length asked for, and differ", () => {
    expect(phone.randomBytes(32)).toHaveLength(32);
    expect(phone.randomBytes(32)).not.toEqual(phone.randomBytes(32));
});
