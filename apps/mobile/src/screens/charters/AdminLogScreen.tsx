import type { LogLine, LogPage } from "@ems/client";
import type { ReactElement } from "react";

import { useInfiniteQuery } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

import { Avatar, EmptyState, PagedList, Screen, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { space } from "../../theme";
import { logText } from "./log-text";
import { usePersonAvatar } from "./PersonRow";
import { charterKey } from "./queries";
import { Status } from "./Status";
import { type Charter, type CharterScreenProps } from "./useCharter";
import { WithCharter } from "./WithCharter";

export function AdminLogScreen({ route }: CharterScreenProps): ReactElement {
    return (
        <WithCharter {...route.params} needs={{ type: "readLog" }}>
            {(charter) => <AdminLog charter={charter} />}
        </WithCharter>
    );
}

function AdminLog({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const { id, kind, roles } = charter;
    const log = useInfiniteQuery({
        getNextPageParam: ({ next }: LogPage) => next,
        initialPageParam: undefined as LogPage["next"],
        queryFn: ({ pageParam }) => roles.log(id, pageParam),
        queryKey: charterKey(id, "log"),
        select: ({ pages }) => pages.flatMap(({ lines }) => lines),
    });
    return (
        <Screen
            banner={<Status charter={charter} />}
            scroll={false}
            title={t("charters.log.title")}
        >
            <PagedList
                empty={
                    <EmptyState
                        body={t("charters.log.empty")}
                        icon="list-outline"
                        title={t("charters.log.title")}
                    />
                }
                idOf={(line) => line.id}
                query={log}
                renderItem={(line) => <Line kind={kind} line={line} />}
            />
        </Screen>
    );
}

function Line({
    kind,
    line,
}: {
    kind: Charter["kind"];
    line: LogLine;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const avatar = usePersonAvatar({ memberKey: "", profile: line.actor });
    const { detail, text } = logText(t, kind, line);
    return (
        <View accessible style={styles.line} tabIndex={0}>
            <Avatar {...avatar} size={32} />
            <View style={styles.text}>
                <Text>{text}</Text>
                {detail ? (
                    <Text tone="title" variant="small">
                        {detail}
                    </Text>
                ) : null}
                <Text variant="detail">{format.dateTime(line.at)}</Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: space.md, paddingVertical: space.xs },
    text: { flex: 1 },
});
