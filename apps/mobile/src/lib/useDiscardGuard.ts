import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { useConfirm } from "../components/overlays/context";
import { useT } from "../i18n";

/** Asks before the screen is left with something unsaved on it. */
export function useDiscardGuard(unsaved: boolean): void {
    const t = useT();
    const confirm = useConfirm();
    const navigation = useNavigation();
    usePreventRemove(unsaved, ({ data }) => {
        void confirm({
            action: t("common.discard.action"),
            body: t("common.discard.body"),
            danger: true,
            title: t("common.discard.title"),
        }).then((discard) => {
            if (discard) navigation.dispatch(data.action);
        });
    });
}
