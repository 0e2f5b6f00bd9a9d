import type { Address, Allocation, Socket } from "turn-server";

import { SECOND_MS } from "@ems/protocol";
import { createSocket } from "node:dgram";
import { once } from "node:events";

import type { Services } from "../services.ts";

const UDP = 17;
/** `strangers` is how many of the clients may be without an allocation. */
const CAPACITY = { clients: 20_000, strangers: 5000 };
/** A full call takes five for each network that the device is on, and as many again to reconnect. */
const ALLOCATIONS_PER_DEVICE = 100;

export interface EmbeddedTurn {
    stop(): Promise<void>;
    url: string;
}

interface AllocationRequest {
    evenPort: unknown;
    transport: number;
    username: string;
}

/** TURN over UDP on one address. It relays between its own allocations, and to nothing else. */
export async function startEmbeddedTurn(
    { log, now, settings }: Services,
    passwordOf: (username: string) => string,
    capacity = CAPACITY,
): Promise<EmbeddedTurn> {
    const { EMS_TURN_HOST: ip, EMS_TURN_PORT: port } = settings;
    const { createServer } = await import("turn-server");
    const socket = createSocket("udp4");
    await once(socket.bind(port, ip), "listening").catch((error: unknown) => {
        socket.close();
        throw error;
    });
    const options = {
        allowLoopback: ip.startsWith("127."),
        auth: { mechanism: "long-term", realm: "ems" } as const,
        maxConnections: capacity.clients,
        relay: { ip },
        secureStun: true,
        socket,
    };
    const server = createServer(options);
    const holders = new Map<number, Allocation>();
    const strangers = new Set<Socket>();

    /** The library allows whatever a hook has not refused by the time that it returns. */
    function allow(hook: string, rule: (info: never) => boolean): void {
        server.on(hook, (info: unknown, decide: (allowed: boolean) => void) => {
            decide(rule(info as never));
        });
    }
    const isOwn = ({ peer }: { peer: Address }): boolean =>
        peer.ip === ip && holders.has(peer.port);

    allow("beforeAllocate", (request: AllocationRequest) => {
        const { alias, expiresAt } = readUsername(request.username);
        const held = [...holders.values()].filter(
            ({ username }) => readUsername(username ?? "").alias === alias,
        );
        return (
            expiresAt > now() &&
            request.transport === UDP &&
            !request.evenPort &&
            held.length < ALLOCATIONS_PER_DEVICE
        );
    });
    allow("beforePermission", ({ peer }: { peer: Address }) => peer.ip === ip);
    allow("beforeChannelBind", isOwn);
    allow("beforeRelay", isOwn);
    allow("beforeData", isOwn);
    allow("beforeConnect", () => false);

    server.on(
        "authenticate",
        (username: string, _, answer: (password: string) => void) => {
            answer(passwordOf(username));
        },
    );
    // Any packet makes a client. Those that have proved nothing make room for each other, oldest first.
    server.on("connection", (client: Socket) => {
        strangers.add(client);
        client.on("close", () => strangers.delete(client));
        const [oldest] = strangers;
        if (strangers.size > capacity.strangers) oldest?.close();
    });
    server.on("allocate", (client, allocation) => {
        strangers.delete(client);
        holders.set(allocation.relayAddress.port, allocation);
    });
    server.on("allocate:expired", (_, allocation) => {
        // One that ends before it is bound has a made-up port, which may be another's.
        const { port: held } = allocation.relayAddress;
        if (holders.get(held) === allocation) holders.delete(held);
    });

    const note = (err: Error): void => {
        log.debug({ err }, "A TURN packet was dropped");
    };
    server.on("error", note);
    socket.on("error", note);
    socket.on("message", (packet, from) => {
        server.handlePacket(packet, from);
    });

    return {
        async stop() {
            server.stop();
            await once(socket.close(), "close");
        },
        url: `turn:${ip}:${socket.address().port}?transport=udp`,
    };
}

function readUsername(username: string): { alias: string; expiresAt: number } {
    const [expiry, alias = ""] = username.split(":");
    return { alias, expiresAt: Number(expiry) * SECOND_MS };
}
