import {
    miniAppRoutes,
    randomId,
    signPinChoice,
    walletRoutes,
} from "@ems/protocol";

import { signUp, testCrypto } from "../support/index.ts";

export const PIN = "271828";
const SHOP = {
    category: "other",
    name: "Tea shop",
    permissions: ["pay"],
    url: "https://tea.example/",
};

export const newId = () => randomId(testCrypto);

export async function balanceOf(user) {
    return (await user.call(walletRoutes.wallet)).balanceMinor;
}

/** Someone with a PIN and this balance. */
export async function customer(url, balanceMinor = 0) {
    const user = await signUp(url);
    await setPin(user, PIN);
    if (balanceMinor > 0) await topUp(user, balanceMinor);
    return user;
}

export function openPayment(user, miniAppId, amountMinor, more = {}) {
    return user.call(walletRoutes.openPayment, {
        amountMinor,
        currency: "USD",
        description: "Green tea",
        id: newId(),
        miniAppId,
        orderId: newId(),
        ...more,
    });
}

/** A developer, and their mini-app made live behind the operator's back. */
export async function openShop(server, form = {}) {
    const developer = await customer(server.url);
    const miniAppId = await register(developer, form);
    await server.query(
        "update miniApps set status = 'live' where id = ?",
        miniAppId,
    );
    return { developer, miniAppId };
}

export async function pay(user, miniAppId, amountMinor, more) {
    const { id } = await openPayment(user, miniAppId, amountMinor, more);
    return user.call(walletRoutes.confirmPayment, { paymentId: id, pin: PIN });
}

export async function register(developer, form = {}) {
    const request = { ...SHOP, miniAppId: newId(), submit: true, ...form };
    await developer.call(miniAppRoutes.register, request);
    return request.miniAppId;
}

export function setPin(user, pin, currentPin, id = newId()) {
    const signature = signPinChoice(testCrypto, user.account.key.secretKey, {
        id,
        pin,
        userId: user.userId,
    });
    return user.call(walletRoutes.setPin, { currentPin, id, pin, signature });
}

export function topUp(user, amountMinor, id = newId()) {
    return user.call(walletRoutes.topUp, { amountMinor, id });
}
