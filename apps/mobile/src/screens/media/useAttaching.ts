import { type Attachment, ClientError } from "@ems/client";
import { useRef, useState } from "react";
import { useStore } from "zustand";

import type { Choice } from "../../platform/pick-media";

import { useMessenger } from "../../app/hooks";

export interface Attaching {
    /** Seals the choice as the conversation's draft, and deletes its plaintext. Nothing, if it is removed first. */
    attach: (choice: Choice) => Promise<Attachment | undefined>;
    draft: Attachment | undefined;
    /** Set while a choice is being sealed. */
    fraction: number | undefined;
    remove: () => Promise<void>;
    /** Gives `send` the draft once it is sealed. The draft lingers for a moment, but is given only once. */
    spend: (send: (attachment?: Attachment) => Promise<void>) => Promise<void>;
}

export function useAttaching(conversationId: string): Attaching {
    const { media } = useMessenger();
    const draft = useStore(media.drafts, (all) => all.get(conversationId));
    const [fraction, setFraction] = useState<number>();
    const sealing = useRef<{
        controller: AbortController;
        done: Promise<Attachment | undefined>;
    }>(undefined);

    const spentId = useRef<string>(undefined);

    async function settled(): Promise<Attachment | undefined> {
        if (!sealing.current)
            return media.drafts.getState().get(conversationId);
        const attachment = await sealing.current.done;
        // The caption goes back to the field, instead of going alone.
        if (!attachment) throw new ClientError("cancelled");
        return attachment;
    }

    async function seal(
        choice: Choice,
        signal: AbortSignal,
    ): Promise<Attachment | undefined> {
        setFraction(0);
        try {
            return await media.attach(conversationId, await choice.prepare(), {
                onProgress: setFraction,
                signal,
            });
        } catch (error) {
            if (signal.aborted) return undefined;
            throw error;
        } finally {
            if (sealing.current?.controller.signal === signal) {
                sealing.current = undefined;
                setFraction(undefined);
            }
            choice.discard();
        }
    }

    return {
        attach(choice) {
            sealing.current?.controller.abort();
            const controller = new AbortController();
            const done = seal(choice, controller.signal);
            sealing.current = { controller, done };
            return done;
        },
        draft,
        fraction,
        remove() {
            sealing.current?.controller.abort();
            return media.detach(conversationId);
        },
        async spend(send) {
            const attachment = await settled();
            if (!attachment || attachment.blobId === spentId.current)
                return send();
            spentId.current = attachment.blobId;
            await send(attachment).catch((error: unknown) => {
                spentId.current = undefined;
                throw error;
            });
        },
    };
}
