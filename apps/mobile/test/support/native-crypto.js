// Stands in for react-native-quick-crypto's C++ half, on Node's OpenSSL. Its JavaScript half is
// real. As on a phone, only whole ArrayBuffers cross, so a view that loses its offset shows.
const openssl = require("node:crypto");

const SPKI = { format: "der", type: "spki" };

const HYBRIDS = {
    Argon2: () => ({
        hash: async (
            algorithm,
            message,
            nonce,
            parallelism,
            tagLength,
            memory,
            passes,
        ) =>
            output(
                openssl.argon2Sync(algorithm, {
                    memory,
                    message: input(message),
                    nonce: input(nonce),
                    parallelism,
                    passes,
                    tagLength,
                }),
            ),
    }),
    Cipher: () => ({ getCipherInfo: (name) => openssl.getCipherInfo(name) }),
    CipherFactory: () => ({ createCipher }),
    EdKeyPair: () => ({
        diffieHellman(secretKey, publicKey) {
            return output(
                openssl.diffieHellman({
                    privateKey: openssl.createPrivateKey(
                        raw("private", this.curve, secretKey),
                    ),
                    publicKey: openssl.createPublicKey(
                        raw("public", this.curve, publicKey),
                    ),
                }),
            );
        },
        setCurve(curve) {
            this.curve = curve;
        },
    }),
    Hash: () => digest("createHash", (name) => openssl.createHash(name)),
    Hkdf: () => ({
        deriveKeySync: (name, secret, salt, info, length) =>
            output(
                openssl.hkdfSync(
                    name,
                    input(secret),
                    input(salt),
                    input(info),
                    length,
                ),
            ),
    }),
    Hmac: () =>
        digest("createHmac", (name, key) =>
            openssl.createHmac(name, input(key)),
        ),
    KeyObjectHandle: () => ({
        exportKey(format) {
            if (format !== undefined)
                return output(openssl.createPublicKey(this.key).export(SPKI));
            return output(this.key.export({ format: `raw-${this.key.type}` }));
        },
        exportRawPublic() {
            return this.exportKey();
        },
        getAsymmetricKeyType() {
            return this.key.asymmetricKeyType;
        },
        init(_type, der) {
            this.key = openssl.createPublicKey({ ...SPKI, key: input(der) });
        },
        initRawPrivate(curve, key) {
            this.key = openssl.createPrivateKey(raw("private", curve, key));
        },
        initRawPublic(curve, key) {
            this.key = openssl.createPublicKey(raw("public", curve, key));
        },
    }),
    Random: () => ({
        randomFillSync: (buffer, offset, size) =>
            openssl.randomFillSync(input(buffer), offset, size),
    }),
    SignHandle: () =>
        signature({
            sign({ key }) {
                return output(openssl.sign(null, this.message, key));
            },
        }),
    VerifyHandle: () =>
        signature({
            verify({ key }, bytes) {
                return openssl.verify(null, this.message, key, input(bytes));
            },
        }),
};

function createCipher({ authTagLen, cipherKey, cipherType, isCipher, iv }) {
    const create = isCipher ? openssl.createCipheriv : openssl.createDecipheriv;
    const cipher = create(cipherType, input(cipherKey), input(iv), {
        authTagLength: authTagLen,
    });
    return {
        final: () => output(cipher.final()),
        getAuthTag: () => output(cipher.getAuthTag()),
        setAAD: (data, plaintextLength) =>
            cipher.setAAD(notEmpty(data), { plaintextLength }),
        setAuthTag: (tag) => cipher.setAuthTag(input(tag)),
        update: (data) => output(cipher.update(notEmpty(data))),
    };
}

function digest(startName, start) {
    let state;
    return {
        digest: () => output(state.digest()),
        [startName](...args) {
            state = start(...args);
        },
        update: (data) => state.update(input(data)),
    };
}

function input(buffer) {
    if (!(buffer instanceof ArrayBuffer))
        throw new TypeError("Not an ArrayBuffer");
    return Buffer.from(new Uint8Array(buffer).buffer);
}

function notEmpty(buffer) {
    if (buffer.byteLength === 0)
        throw new Error("A null pointer reached the cipher");
    return input(buffer);
}

function output(bytes) {
    return Uint8Array.from(new Uint8Array(bytes)).buffer;
}

function raw(type, asymmetricKeyType, key) {
    return { asymmetricKeyType, format: `raw-${type}`, key: input(key) };
}

function signature(methods) {
    return {
        ...methods,
        init: () => undefined,
        update(data) {
            this.message = input(data);
        },
    };
}

module.exports = {
    NitroModules: { createHybridObject: (name) => HYBRIDS[name]?.() ?? {} },
};
