import type { CallCard, CallSecret, KeyPair } from "@ems/crypto";
import type { CallSeat, Profile } from "@ems/protocol";

import {
    createLinkCipher,
    equalBytes,
    openCallCard,
    unlessRefused,
} from "@ems/crypto";

import type { Lifetime } from "../support/lifetime.ts";
import type { CallContext } from "./context.ts";
import type { Link } from "./link.ts";
import type { Side } from "./mirror.ts";
import type { CallMedia } from "./rtc.ts";
import type { Participant } from "./types.ts";

import { createLifetime } from "../support/lifetime.ts";
import { openLink } from "./link.ts";

/** A link to each other device in the call. A direct call is a mesh of two. */
export interface Mesh {
    /** How long it has had links, and no media on any. */
    downMs(): number;
    /** Opens and closes links to match these seats. */
    follow(seats: CallSeat[]): void;
    show(own: Pick<Side, "hasCamera" | "muted">): void;
    tick(): void;
    view(): {
        isEncrypted: boolean;
        isIntercepted: boolean;
        participants: Participant[];
    };
}

interface Member {
    card: CallCard;
    lifetime: Lifetime;
    link?: Link;
    profile?: Profile | undefined;
    seat: CallSeat;
    /** `unchecked` has only shown that it holds the call's key. A locked app can check no more. */
    standing: "forged" | "genuine" | "unchecked";
}

interface MeshParts {
    deviceId: string;
    keys: KeyPair;
    lifetime: Lifetime;
    media: CallMedia;
    onChange: () => void;
    secret: CallSecret;
}

export function createMesh(
    { desk, report, services }: CallContext,
    { deviceId, keys, lifetime, media, onChange, secret }: MeshParts,
): Mesh {
    const { connection, platform } = services;
    const { crypto } = platform;
    const { callId } = secret;
    const members = new Map<string, Member>();
    let own = { hasCamera: false, muted: false };

    const links = (): Link[] =>
        [...members.values()].flatMap(({ link }) => link ?? []);

    function connect(member: Member): void {
        const { card, lifetime: life, seat } = member;
        if (member.link || life.isOver()) return;
        const cipher = unlessRefused(() =>
            createLinkCipher(crypto, secret, keys, card.publicKey),
        );
        if (!cipher) {
            member.standing = "forged";
            return;
        }
        member.link = openLink(services, {
            cipher,
            isOfferer: deviceId < seat.deviceId,
            lifetime: life,
            media,
            onChange,
            send(signal) {
                const toDevice = seat.deviceId;
                connection.send({
                    callId,
                    signal,
                    toDevice,
                    type: "call.relay",
                });
            },
        });
        member.link.show(own);
        divideVideo();
    }

    function divideVideo(): void {
        for (const link of links()) link.divideVideo(members.size);
    }

    async function admit(member: Member): Promise<void> {
        const open = desk.getState();
        if (open && !member.profile && member.standing !== "forged") {
            const profile = await open.identify(
                callId,
                member.seat,
                member.card,
            );
            member.standing = profile ? "genuine" : "forged";
            if (desk.getState()) member.profile = profile;
        }
        if (member.standing === "forged") {
            member.lifetime.end();
            delete member.link;
        } else connect(member);
        onChange();
    }

    const admitAll = lifetime.coalesce(() =>
        Promise.all(
            [...members.values()]
                .filter(
                    ({ link, profile, standing }) =>
                        standing !== "forged" &&
                        (!link || (desk.getState() && !profile)),
                )
                .map(admit),
        ),
    );

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "call.relay" && event.callId === callId)
                members.get(event.fromDevice)?.link?.receive(event.signal);
        }),
    );
    lifetime.onEnd(
        desk.subscribe(() => {
            for (const member of members.values()) member.profile = undefined;
            onChange();
            admitAll();
        }),
    );
    lifetime.onEnd(() => {
        for (const member of members.values()) member.lifetime.end();
    });

    return {
        downMs: () =>
            links().length > 0
                ? Math.min(...links().map((link) => link.downMs()))
                : 0,
        follow(seats) {
            for (const [id, { lifetime: life, seat }] of members) {
                if (seats.some(({ card }) => equalBytes(card, seat.card)))
                    continue;
                life.end();
                members.delete(id);
            }
            for (const seat of seats) {
                if (seat.deviceId === deviceId || members.has(seat.deviceId))
                    continue;
                const card = unlessRefused(() =>
                    openCallCard(crypto, secret, seat, seat.card),
                );
                if (!card) continue;
                members.set(seat.deviceId, {
                    card,
                    lifetime: createLifetime(report),
                    seat,
                    standing: "unchecked",
                });
            }
            divideVideo();
            admitAll();
            onChange();
        },
        show(next) {
            own = next;
            for (const link of links()) link.show(own);
        },
        tick() {
            admitAll();
            for (const link of links()) link.tick();
        },
        view() {
            const seen = [...members.values()].flatMap(
                ({ link, profile, seat, standing }) =>
                    link
                        ? [
                              {
                                  ...link.view(),
                                  deviceId: seat.deviceId,
                                  profile,
                                  standing,
                              },
                          ]
                        : [],
            );
            const heard = seen.filter(({ status }) => status === "connected");
            return {
                isEncrypted:
                    heard.length > 0 &&
                    heard.every(
                        ({ certificate, standing }) =>
                            certificate === "matches" && standing === "genuine",
                    ),
                isIntercepted: seen.some(
                    ({ certificate }) => certificate === "swapped",
                ),
                participants: seen.map(
                    ({ certificate, standing, ...rest }) => rest,
                ),
            };
        },
    };
}
