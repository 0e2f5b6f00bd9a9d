import type {
    PrivateKeyObject,
    PublicKeyObject,
} from "react-native-quick-crypto";

import { createNodePrimitives } from "@ems/client/platform";
import QuickCrypto from "react-native-quick-crypto";

export const primitives = createNodePrimitives<
    PublicKeyObject,
    Uint8Array,
    PrivateKeyObject
>(
    {
        ...QuickCrypto,
        // Declared as possibly void, which it is only when given a callback.
        diffieHellman: (keys) => QuickCrypto.diffieHellman(keys) as Uint8Array,
    },
    (bytes) => bytes,
);
