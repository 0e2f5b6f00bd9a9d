import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";

import { type Rule, ruleSchema } from "@ems/client";

import { useMessenger } from "../../app/hooks";
import { EditorScreen, Field, OfflineBanner } from "../../components";
import { useT } from "../../i18n";
import { useRefresh } from "./queries";

export function RuleScreen({
    route,
}: StaticScreenProps<{ rule?: Rule }>): ReactElement {
    const t = useT();
    const refresh = useRefresh();
    const { business } = useMessenger();
    const { rule } = route.params;
    return (
        <EditorScreen
            banner={<OfflineBanner text={t("business.offline")} />}
            form={{
                defaultValues: rule ?? { keyword: "", reply: "" },
                onSubmit: (values) =>
                    business
                        .saveRule({ ...values, id: rule?.id })
                        .then(refresh),
                schema: ruleSchema,
            }}
            removal={
                rule && {
                    body: t("business.rules.delete.body", {
                        keyword: rule.keyword,
                    }),
                    run: () => business.deleteRule(rule.id).then(refresh),
                    title: t("business.rules.delete.title"),
                }
            }
            title={t(rule ? "business.rules.edit" : "business.rules.add")}
        >
            {({ control }) => (
                <>
                    <Field
                        autoCapitalize="none"
                        control={control}
                        help={t("business.rules.keywordHelp")}
                        label={t("business.rules.keyword")}
                        name="keyword"
                    />
                    <Field
                        control={control}
                        label={t("business.rules.reply")}
                        multiline
                        name="reply"
                    />
                </>
            )}
        </EditorScreen>
    );
}
