import type { ChannelPreview } from "@ems/client";
import type { ReactElement } from "react";

import { Section, SettingsRow } from "../../components";
import { useFormat, useT } from "../../i18n";
import { ReportRow } from "../charters/ReportRow";
import { GroupAbout, headcount } from "./GroupIdentity";

/** What someone sees of a group before joining it. */
export function GroupPreview({
    group,
}: {
    group: ChannelPreview;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    return (
        <>
            <GroupAbout group={group} />
            <Section>
                <SettingsRow
                    help={t("groups.preview.seen")}
                    icon="people-outline"
                    label={headcount(t, format, group.memberCount)}
                />
                <SettingsRow
                    help={t("groups.preview.historyHelp")}
                    icon="eye-off-outline"
                    label={t("groups.preview.history")}
                />
                {group.needsApproval && (
                    <SettingsRow
                        help={t("channels.preview.approvalHelp")}
                        icon="hourglass-outline"
                        label={t("channels.preview.approval")}
                    />
                )}
            </Section>
            {group.visibility === "public" && (
                <ReportRow conversationId={group.id} kind="group" />
            )}
        </>
    );
}
