import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import type { Charter } from "./useCharter";

import {
    Button,
    OfflineBanner,
    Progress,
    Text,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { palette, space } from "../../theme";
import { useCharterAction } from "./queries";

export function KeyProgress({
    done,
    total,
}: {
    done: number;
    total: number;
}): ReactElement {
    const t = useT();
    if (total === 0)
        return <Progress fraction={0} label={t("charters.rekeying.waiting")} />;
    return (
        <Progress
            fraction={done / total}
            label={t("charters.rekeying.counted", { done, total })}
        />
    );
}

/** The strips under a header: being offline, key work under way, and an offer of the ownership. */
export function Status({
    charter,
    offline,
}: {
    charter: Charter;
    offline?: string;
}): ReactElement {
    const t = useT();
    const { can, handout, rekeying } = charter;
    return (
        <>
            <OfflineBanner text={offline ?? t("charters.offline")} />
            {rekeying && can({ type: "readLog" }) && (
                <View style={styles.strip}>
                    <KeyProgress {...rekeying} />
                </View>
            )}
            {handout && (
                <View style={styles.strip}>
                    <Progress
                        fraction={handout.done / handout.total}
                        label={t("groups.handout")}
                    />
                </View>
            )}
            {can({ type: "acceptOwnership" }) && (
                <OwnershipOffer charter={charter} />
            )}
        </>
    );
}

function OwnershipOffer({ charter }: { charter: Charter }): ReactElement {
    const t = useT();
    const toast = useToast();
    const { id, profile, roles } = charter;
    const decline = useCharterAction(charter, () => roles.withdrawOffer(id));
    const accept = useCharterAction(charter, async () => {
        await roles.acceptOwnership(id);
        toast(t("charters.ownership.accepted", { name: profile.name }));
    });
    return (
        <View style={styles.strip}>
            <Text role="status" tone="body" variant="preview">
                {t("charters.ownership.offeredToYou", { name: profile.name })}
            </Text>
            <View style={styles.answers}>
                <Button
                    busy={decline.pending}
                    compact
                    label={t("charters.decline")}
                    onPress={decline.run}
                    variant="quiet"
                />
                <Button
                    busy={accept.pending}
                    compact
                    label={t("charters.ownership.accept")}
                    onPress={accept.run}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    answers: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        marginBottom: -space.xs,
    },
    strip: {
        backgroundColor: palette.panel,
        borderBottomColor: palette.hairline,
        borderBottomWidth: 1,
        paddingHorizontal: space.gutter,
        paddingVertical: 10,
    },
});
