import { connect, testCrypto } from "../support/index.ts";

const CARD_BYTES = 125;

export function joinOf(conversationId, callId, opens = false) {
    const card = testCrypto.randomBytes(CARD_BYTES);
    return { callId, card, conversationId, opens, type: "call.join" };
}

export async function seated(device) {
    return { ...device, socket: await connect(device) };
}
