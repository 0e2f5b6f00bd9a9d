export interface AeadStream {
    final(): Uint8Array;
    setAAD(data: Uint8Array, options: { plaintextLength: number }): unknown;
    update(data: Uint8Array): Uint8Array;
}

export type Curve = "ed25519" | "x25519";

export interface ExportableKey {
    export(options: { format: "raw-public" }): Uint8Array;
}

/**
 * The part of `node:crypto` that the adapter calls, which react-native-quick-crypto also offers.
 * `Key`, `Buffer` and `SecretKey` are the library's own classes.
 */
export interface NodeCryptoApi<
    Key extends ExportableKey,
    Buffer,
    SecretKey = Key,
> {
    argon2(
        algorithm: "argon2id",
        parameters: {
            memory: number;
            message: Uint8Array;
            nonce: Uint8Array;
            parallelism: number;
            passes: number;
            tagLength: number;
        },
        callback: (error: Error | null, key: Uint8Array) => void,
    ): void;
    createCipheriv(
        ...cipher: ChachaArguments
    ): AeadStream & { getAuthTag(): Uint8Array };
    createDecipheriv(
        ...cipher: ChachaArguments
    ): AeadStream & { setAuthTag(tag: Uint8Array): unknown };
    createHash(algorithm: "sha256"): Digest;
    createHmac(algorithm: "sha256", key: Uint8Array): Digest;
    createPrivateKey(input: RawKey<"raw-private", Buffer>): SecretKey;
    createPublicKey(input: RawKey<"raw-public", Buffer> | SecretKey): Key;
    diffieHellman(keys: { privateKey: SecretKey; publicKey: Key }): Uint8Array;
    hkdfSync(
        digest: "sha256",
        secret: Uint8Array,
        salt: Uint8Array,
        info: Uint8Array,
        length: number,
    ): ArrayBuffer | Uint8Array;
    randomBytes(length: number): Uint8Array;
    sign(algorithm: null, message: Uint8Array, key: SecretKey): Uint8Array;
    verify(
        algorithm: null,
        message: Uint8Array,
        key: Key,
        signature: Uint8Array,
    ): boolean;
}

type ChachaArguments = [
    algorithm: "chacha20-poly1305",
    key: Uint8Array,
    nonce: Uint8Array,
    options: { authTagLength: number },
];

interface Digest {
    update(data: Uint8Array): { digest(): Uint8Array };
}

interface RawKey<Format, Buffer> {
    asymmetricKeyType: Curve;
    format: Format;
    key: Buffer;
}
