import type { Network } from "@ems/client/platform";

import NetInfo from "@react-native-community/netinfo";

// Left alone, NetInfo asks a Google server every minute whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
    // A server on the local network needs no internet, and unknown is worth a try.
    watch: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => {
            listener(isConnected !== false);
        }),
};
