export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const TAG_BYTES = 16;

export interface AeadInput {
    associatedData: Uint8Array;
    key: Uint8Array;
    /** Twelve bytes. */
    nonce: Uint8Array;
}

export interface Argon2Cost {
    memoryKiB: number;
    parallelism: number;
    passes: number;
}

/**
 * All that the protocol needs from a crypto library. Adapters agree byte for byte, and report a
 * bad key or ciphertext by returning `false` or `undefined`.
 */
export interface Primitives {
    argon2id(
        password: Uint8Array,
        salt: Uint8Array,
        cost: Argon2Cost,
    ): Promise<Uint8Array>;
    chachaDecrypt(
        input: AeadInput,
        ciphertext: Uint8Array,
    ): Uint8Array | undefined;
    /** ChaCha20-Poly1305, with the tag after the ciphertext. */
    chachaEncrypt(input: AeadInput, plaintext: Uint8Array): Uint8Array;
    ed25519PublicKey(secretKey: Uint8Array): Uint8Array;
    ed25519Sign(secretKey: Uint8Array, message: Uint8Array): Uint8Array;
    /** Strict: refuses small-order and non-canonical keys. */
    ed25519Verify(
        publicKey: Uint8Array,
        message: Uint8Array,
        signature: Uint8Array,
    ): boolean;
    hkdfSha256(
        secret: Uint8Array,
        salt: Uint8Array,
        info: Uint8Array,
        length: number,
    ): Uint8Array;
    hmacSha256(key: Uint8Array, message: Uint8Array): Uint8Array;
    randomBytes(length: number): Uint8Array;
    sha256(message: Uint8Array): Uint8Array;
    /** Refuses low-order keys, which would fix the shared secret. */
    x25519(
        secretKey: Uint8Array,
        publicKey: Uint8Array,
    ): Uint8Array | undefined;
    x25519PublicKey(secretKey: Uint8Array): Uint8Array;
}

/** Libraries throw on bad input, each in its own way; the interface returns nothing. */
export function unlessRefused<T>(operation: () => T): T | undefined {
    try {
        return operation();
    } catch {
        return undefined;
    }
}
