import { createContext, type ReactNode, use } from "react";

export interface Overlays {
    /** Resolves to false if the user backs out, or the app locks first. */
    confirm: (question: Question) => Promise<boolean>;
    removeLayer: (id: string) => void;
    setLayer: (id: string, content: ReactNode) => void;
    toast: (text: string, tone?: ToastTone) => void;
}

export interface Question {
    /** The label of the button that says yes. */
    action: string;
    /** What will happen, and what will be lost. */
    body: string;
    danger?: boolean | undefined;
    title: string;
}

export type ToastTone = "danger" | "success";

export const OverlaysContext = createContext<null | Overlays>(null);

export function useConfirm(): Overlays["confirm"] {
    return useOverlays().confirm;
}

export function useOverlays(): Overlays {
    const overlays = use(OverlaysContext);
    if (!overlays) throw new Error("There is no OverlayHost above this.");
    return overlays;
}

export function useToast(): Overlays["toast"] {
    return useOverlays().toast;
}
