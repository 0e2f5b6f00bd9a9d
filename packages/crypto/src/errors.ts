/** A ciphertext, key or signature is not what it claims to be. Says no more, on purpose. */
export class CryptoError extends Error {
    override name = "CryptoError";
}
