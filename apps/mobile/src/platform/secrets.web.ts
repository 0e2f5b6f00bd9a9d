import type { KeyValueStore } from "@ems/client/platform";

import { once } from "es-toolkit";

const STORE = "secrets";

/** Each value has a key of its own, which scripts can use but never read. It dies with the value. */
interface SealedSecret {
    ciphertext: ArrayBuffer;
    iv: Uint8Array<ArrayBuffer>;
    key: CryptoKey;
}

export const secrets: KeyValueStore = {
    async delete(name) {
        await transact("readwrite", (store) => store.delete(name));
    },
    async get(name) {
        const sealed = (await transact("readonly", (store) =>
            store.get(name),
        )) as SealedSecret | undefined;
        if (!sealed) return null;
        const { ciphertext, iv, key } = sealed;
        return new TextDecoder().decode(
            await crypto.subtle.decrypt(
                { iv, name: "AES-GCM" },
                key,
                ciphertext,
            ),
        );
    },
    async set(name, value) {
        const key = await crypto.subtle.generateKey(
            { length: 256, name: "AES-GCM" },
            false,
            ["decrypt", "encrypt"],
        );
        const iv = crypto.getRandomValues(new Uint8Array(12));
        const ciphertext = await crypto.subtle.encrypt(
            { iv, name: "AES-GCM" },
            key,
            new TextEncoder().encode(value),
        );
        const sealed: SealedSecret = { ciphertext, iv, key };
        await transact("readwrite", (store) => store.put(sealed, name));
        askToKeepStorage();
    },
};

// Otherwise a browser that is short of space may delete the keys and the chats unasked.
const askToKeepStorage = once(() => void navigator.storage.persist());

function openStore(): Promise<IDBDatabase> {
    return new Promise((resolve, reject) => {
        const request = indexedDB.open(STORE, 1);
        request.onupgradeneeded = () => request.result.createObjectStore(STORE);
        request.onsuccess = () => {
            resolve(request.result);
        };
        request.onerror = () => {
            reject(
                new Error("The secret store did not open", {
                    cause: request.error,
                }),
            );
        };
    });
}

/** Resolves only once a write is on disk: a wrong PIN is counted before it is checked. */
async function transact(
    mode: IDBTransactionMode,
    act: (store: IDBObjectStore) => IDBRequest,
): Promise<unknown> {
    const database = await openStore();
    try {
        return await new Promise((resolve, reject) => {
            const transaction = database.transaction(STORE, mode, {
                durability: "strict",
            });
            const request = act(transaction.objectStore(STORE));
            transaction.oncomplete = () => {
                resolve(request.result);
            };
            transaction.onabort = () => {
                reject(
                    new Error("The secret store failed", {
                        cause: transaction.error,
                    }),
                );
            };
        });
    } finally {
        database.close();
    }
}
