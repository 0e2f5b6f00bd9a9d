import type { IncomingMessage } from "node:http";

import { isIPv6 } from "node:net";

import type { Settings } from "../settings.ts";

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(via|x-real-ip)$|forwarded|(client|connecting)-ip$/;

/** Where a request came from. */
export interface Peer {
    /** In a demo, straight from this machine: code 000000 works, and no rate for each IP applies. */
    isLocalDemo: boolean;
    /** What rates for each IP address are counted by. */
    network: string;
}

export function peerOf(
    settings: Settings,
    request: IncomingMessage,
    ip: string,
): Peer {
    return {
        isLocalDemo: settings.demo && isStraightFromHere(request),
        network: networkOf(ip),
    };
}

/** A proxy, a tunnel, a rebound name and another site's page all reach loopback too. */
function isStraightFromHere({ headers, socket }: IncomingMessage): boolean {
    return (
        LOOPBACK_ADDRESS.test(socket.remoteAddress ?? "") &&
        LOOPBACK_ORIGIN.test(`http://${headers.host ?? ""}`) &&
        (headers.origin === undefined ||
            LOOPBACK_ORIGIN.test(headers.origin)) &&
        !Object.keys(headers).some((name) => PROXY_HEADER.test(name))
    );
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(ip: string): string {
    if (!isIPv6(ip) || ip.includes(".")) return ip.replace(/^::ffff:/, "");
    const [head = [], tail = []] = ip
        .split("::")
        .map((half) => half.split(":").filter(Boolean));
    const zeros = Array<string>(8 - head.length - tail.length).fill("0");
    return [...head, ...zeros, ...tail]
        .slice(0, 4)
        .map((group) => parseInt(group, 16))
        .join(":");
}
