import { type ReactElement, useEffect, useRef } from "react";

import type { LoopProps, Pose } from "./motion-types";

const lessMotion = matchMedia("(prefers-reduced-motion: reduce)");

export function Loop({ children, motion, origin }: LoopProps): ReactElement {
    const layer = useRef<HTMLDivElement>(null);
    useEffect(() => {
        if (!motion) return undefined;
        const animation = layer.current?.animate(
            Object.entries(motion.frames).map(keyframeOf),
            { duration: motion.ms, iterations: Infinity },
        );
        return () => animation?.cancel();
    }, [motion]);
    return (
        <div
            ref={layer}
            style={{
                display: "flex",
                inset: 0,
                position: "absolute",
                transformOrigin: origin,
            }}
        >
            {children}
        </div>
    );
}

export function useReducedMotion(): boolean {
    return lessMotion.matches;
}

function keyframeOf([at, { transform, ...pose }]: [string, Pose]): Keyframe {
    const steps = transform
        ?.flatMap((step) => Object.entries<number | string>(step))
        .map(([name, amount]) => `${name}(${amount})`);
    return {
        ...pose,
        ...(steps && { transform: steps.join(" ") }),
        easing: "ease-in-out",
        offset: parseFloat(at) / 100,
    };
}
