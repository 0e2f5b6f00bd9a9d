import {
    ClientError,
    failureCode,
    isTransient,
    type Order,
    type WalletTxn,
} from "@ems/client";
import { useCallback, useRef, useState } from "react";

import { useMessenger } from "../../app/hooks";
import { type Loading, useLoad } from "../../lib/useLoad";

export interface Payment {
    /** Rejects with what another try at the PIN may cure. Anything else shows in `opening`. */
    confirm: (pin: string) => Promise<undefined | WalletTxn>;
    /** How it ended, now that the user has closed the sheet: it may have gone through after all. */
    giveUp: () => Promise<WalletTxn>;
    opening: Loading<WalletTxn>;
}

export function usePayment(miniAppId: string, order: Order): Payment {
    const { wallet } = useMessenger();
    const [refusal, setRefusal] = useState<unknown>();
    const latest = useRef<Promise<WalletTxn>>(undefined);
    const opening = useLoad(
        useCallback(() => {
            latest.current = wallet.openPayment(miniAppId, order);
            return latest.current;
        }, [miniAppId, order, wallet]),
    );

    return {
        async confirm(pin) {
            try {
                return await wallet.confirmPayment(opening.data?.id ?? "", pin);
            } catch (error) {
                const isAboutPin = failureCode(error).startsWith("wallet_pin");
                if (isAboutPin || isTransient(error)) throw error;
                setRefusal(error);
                return undefined;
            }
        },
        async giveUp() {
            const opened = await latest.current;
            const ended = opened && (await wallet.cancelPayment(opened.id));
            if (ended?.status === "succeeded") return ended;
            throw refusal instanceof Error
                ? refusal
                : new ClientError("cancelled");
        },
        opening: refusal
            ? {
                  data: undefined,
                  error: refusal,
                  isError: true,
                  refetch() {
                      setRefusal(undefined);
                      opening.refetch();
                  },
              }
            : opening,
    };
}
