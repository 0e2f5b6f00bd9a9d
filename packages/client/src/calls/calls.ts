import { createStore } from "zustand/vanilla";

import type { DeviceServices } from "../core.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { Call } from "./call.ts";
import type { CallDesk, CallRequest } from "./context.ts";
import type { CallResult } from "./lines.ts";
import type { Calls, CallsState, Ring } from "./types.ts";

import { createEmitter } from "../support/emitter.ts";
import { beginCall } from "./call.ts";
import { currentCall } from "./context.ts";
import { createRinger } from "./ringer.ts";

interface CallKeeper {
    calls: Calls;
    /** Give it each open messenger's desk, and nothing when the app locks. */
    setDesk(desk: CallDesk | undefined): void;
}

interface Sources {
    isMuted: (conversationId: string) => Promise<boolean>;
    report: (error: unknown) => void;
}

export function createCalls(
    services: DeviceServices,
    lifetime: Lifetime,
    { isMuted, report }: Sources,
): CallKeeper {
    const { connection, logins } = services;
    const desk = createStore<CallDesk | undefined>(() => undefined);
    const context = { desk, report, services };
    const state = createStore<CallsState>(() => ({
        call: undefined,
        ring: undefined,
    }));
    const missed = createEmitter<string>();
    /** Goodbyes that wait for the socket, and results that wait for the app to be unlocked. */
    const unsent: CallRequest[] = [];
    const unwritten: [conversationId: string, callId: string, CallResult][] =
        [];
    let current: Call | undefined;

    const send = lifetime.coalesce(async () => {
        for (let next; (next = unsent[0]); unsent.shift())
            await currentCall(connection, next);
    });
    const write = lifetime.coalesce(async () => {
        for (let next; (next = unwritten[0]); unwritten.shift()) {
            const open = desk.getState();
            if (!open) return;
            await open.report(...next);
        }
    });

    const ringer = createRinger(context, lifetime, {
        isMuted,
        onChange: chooseRing,
        onMissed(conversationId) {
            if (!desk.getState()) missed.emit(conversationId);
        },
    });

    function refuse(ring: Ring, reply: "busy" | "declined"): void {
        const { callId, conversationId } = ring;
        unsent.push({ callId, conversationId, reply, type: "call.decline" });
        send();
        ringer.silence(ring);
    }

    /** During a call nothing rings, and whoever else calls is told that the line is busy. */
    function chooseRing(): void {
        const { call, ring: shown } = state.getState();
        const isBusy = call && call.phase !== "ended";
        const ring = isBusy ? undefined : ringer.all()[0];
        if (ring?.callId !== shown?.callId) {
            state.setState({
                ring: ring && {
                    callId: ring.callId,
                    conversationId: ring.conversationId,
                },
            });
        }
        const other = ringer
            .all()
            .find(
                ({ conversationId, isGroup }) =>
                    !isGroup && conversationId !== call?.conversationId,
            );
        if (isBusy && other) refuse(other, "busy");
    }

    function hangUp(): void {
        current?.end("finished");
        current = undefined;
        state.setState({ call: undefined });
        chooseRing();
    }

    function start(
        conversationId: string,
        { video }: { video: boolean },
    ): void {
        if (current && state.getState().call?.phase !== "ended") return;
        const ring = ringer
            .all()
            .find((each) => each.conversationId === conversationId);
        current = beginCall(context, {
            callId: ring?.callId,
            conversationId,
            onLeave(callId, result) {
                unsent.push({ callId, conversationId, type: "call.leave" });
                send();
                if (!result) return;
                ringer.silence({ callId, conversationId });
                unwritten.push([conversationId, callId, result]);
                write();
            },
            onView(call) {
                state.setState({ call });
                chooseRing();
            },
            video,
        });
    }

    lifetime.onEnd(connection.onOpen(send));
    lifetime.onEnd(hangUp);
    lifetime.onEnd(
        logins.state.subscribe(({ login }) => {
            if (login) return;
            hangUp();
            ringer.clear();
            unsent.length = unwritten.length = 0;
        }),
    );

    return {
        calls: {
            decline() {
                const { ring } = state.getState();
                if (ring) refuse(ring, "declined");
            },
            hangUp,
            onMissed: missed.on,
            setCamera: (camera) => current?.setCamera(camera),
            setMuted: (muted) => current?.setMuted(muted),
            setSpeaker: (on) => current?.setSpeaker(on),
            start,
            state,
        },
        setDesk(next) {
            if (next === desk.getState()) return;
            desk.setState(next, true);
            write();
        },
    };
}
