import type { FailureCode } from "@ems/client";
import type { ReactElement } from "react";

import { Linking, Platform } from "react-native";

import { reportFailure } from "../../app/report";
import { Banner, Button } from "../../components";
import { codeText, useT } from "../../i18n";

/** Says what went wrong and, for a refused microphone or camera, how to allow it. */
export function Trouble({ code }: { code: FailureCode }): ReactElement {
    const t = useT();
    const isRefusal =
        code === "camera_refused" || code === "microphone_refused";
    const isBrowser = Platform.OS === "web";
    const what = codeText(t, code);
    const how = t(`media.permission.${isBrowser ? "browser" : "phone"}`);
    return (
        <Banner
            action={
                isRefusal &&
                !isBrowser && (
                    <Button
                        compact
                        label={t("media.permission.settings")}
                        onPress={() => {
                            Linking.openSettings().catch(reportFailure);
                        }}
                        variant="quiet"
                    />
                )
            }
            boxed
            danger
            icon="alert-circle-outline"
            text={isRefusal ? t("calls.refusal", { how, what }) : what}
        />
    );
}
