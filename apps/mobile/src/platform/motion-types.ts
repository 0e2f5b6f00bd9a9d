import type { ReactNode } from "react";

export interface LoopProps {
    children: ReactNode;
    /** Without one, the children stand still. */
    motion: Motion | undefined;
    /** What they turn and grow about, as in CSS. */
    origin: string;
}

export interface Motion {
    frames: Record<`${number}%`, Pose>;
    ms: number;
}

export interface Pose {
    opacity?: number;
    transform?: Step[];
}

type Step =
    | { rotate: string }
    | { scale: number }
    | { translateX: `${number}%` }
    | { translateY: `${number}%` };
