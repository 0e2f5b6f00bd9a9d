import { setStringAsync } from "expo-clipboard";

import { useToast } from "../components/overlays/context";
import { useT } from "../i18n";
import { useAction } from "./useAction";

export function useCopy(): (text: string) => void {
    const t = useT();
    const toast = useToast();
    return useAction(async (text: string) => {
        if (!(await setStringAsync(text))) throw new Error("Copy refused");
        toast(t("common.copied"));
    }).run;
}
