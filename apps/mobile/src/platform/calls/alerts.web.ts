import { CALL_LIMITS, SECOND_MS } from "@ems/client";
import { noop } from "es-toolkit";

import type { CallAlerts } from "./system";

const TONES = {
    ringback: { everySec: 4, hertz: [425], lengthSec: 1, volume: 0.05 },
    ringtone: { everySec: 2.5, hertz: [660, 880], lengthSec: 0.9, volume: 0.1 },
};

let showing: Notification | undefined;
let playing: AudioContext | undefined;

export const callAlerts: CallAlerts = {
    // A browser keeps a page with an open microphone running, and marks its tab.
    showOngoing: () => Promise.resolve(),
    showRing(words) {
        showing?.close();
        showing =
            words &&
            new Notification(words.title, {
                body: words.body ?? "",
                requireInteraction: true,
            });
        showing?.addEventListener("click", () => {
            window.focus();
        });
        return Promise.resolve();
    },
    sound(tone) {
        playing?.close().catch(noop);
        playing = tone && play(TONES[tone]);
    },
};

function play({
    everySec,
    hertz,
    lengthSec,
    volume,
}: (typeof TONES)["ringtone"]): AudioContext {
    const context = new AudioContext();
    const level = new GainNode(context, { gain: 0 });
    level.connect(context.destination);
    for (const frequency of hertz) {
        const oscillator = new OscillatorNode(context, { frequency });
        oscillator.connect(level);
        oscillator.start();
    }
    for (let at = 0; at < CALL_LIMITS.ringMs / SECOND_MS; at += everySec) {
        level.gain.setTargetAtTime(volume, at, 0.01);
        level.gain.setTargetAtTime(0, at + lengthSec, 0.03);
    }
    return context;
}
