import { useEffect, useId } from "react";
import { Platform } from "react-native";

/** An id for a view that takes a browser's focus as it appears, since what had the focus has gone. */
export function useTakeFocus(): string {
    const id = useId();
    useEffect(() => {
        if (Platform.OS === "web") document.getElementById(id)?.focus();
    }, [id]);
    return id;
}
