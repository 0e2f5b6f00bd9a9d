import type { IncomingMessage } from "node:http";

import proxyAddress from "@fastify/proxy-addr";
import { noop, once } from "es-toolkit";

import type { Settings } from "../settings.ts";

import { peerOf } from "../http/peer.ts";

/** Gives a place and returns what gives it up, or returns nothing if the network has no place left. */
type Lobby = (request: IncomingMessage) => (() => void) | undefined;

/** Counts the sockets that have yet to say hello, since no account's limit covers them. */
export function createLobby(settings: Settings): Lobby {
    const isTrusted = proxyAddress.compile(settings.EMS_TRUSTED_PROXIES ?? []);
    const waiting = new Map<string, number>();

    function add(network: string, change: number): void {
        const count = (waiting.get(network) ?? 0) + change;
        if (count > 0) waiting.set(network, count);
        else waiting.delete(network);
    }

    return (request) => {
        // A connection that has closed already has no address.
        if (!request.socket.remoteAddress) return undefined;
        const ip = proxyAddress(request, isTrusted);
        const { isLocalDemo, network } = peerOf(settings, request, ip);
        if (isLocalDemo) return noop;
        if ((waiting.get(network) ?? 0) >= settings.EMS_NEW_SOCKETS_PER_IP)
            return undefined;
        add(network, 1);
        return once(() => {
            add(network, -1);
        });
    };
}
