import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	describeGoalStatus,
	describeRemainder,
	describeTarget,
} from "~/components/queue/seeding-text";
import { TrackerRuleSheet } from "~/components/queue/tracker-rule-sheets";
import type { TorrentStatus } from "~/models/queue/download-torrent";
import { getSeedingGoal } from "~/models/queue/seeding-goal";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { ProgressBar } from "~/primitives/progress-bar";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { trackerRulesAtom } from "~/state/queue";

/** How far a torrent is towards its seeding goal. Renders nothing for a public torrent without one. */
export function GoalCard({ torrent }: { torrent: TorrentStatus }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isNarrow = useIsNarrow();
	const goal = getSeedingGoal(torrent, useAtomValue(trackerRulesAtom));
	const status = describeGoalStatus(goal);
	const host = torrent.trackerHost;
	if (goal.status === "none" || !status) return null;
	const isMeasured = goal.status !== "unknown";
	const tracker = host ?? t("seeding.unnamedTracker");
	return (
		<Card style={styles.card}>
			<View style={styles.heading}>
				<View style={styles.text(isNarrow)}>
					<Text variant="rowTitle" color={isMeasured ? status.color : "primary"}>
						{goal.status === "owed"
							? t("seeding.goal.remaining", { remainder: describeRemainder(goal) })
							: status.label}
					</Text>
					<Text variant="caption" color="secondary">
						{isMeasured
							? t(`seeding.goal.source.${goal.source}`, {
									target: describeTarget(goal.target),
									host: tracker,
								})
							: t("seeding.goal.unknownHint", { host: tracker })}
					</Text>
				</View>
				{host && (!isMeasured || goal.source === "tracker_rule") && (
					<Button
						label={t(isMeasured ? "seeding.rules.edit" : "seeding.rules.set")}
						variant="secondary"
						isCompact
						onPress={() => openSheet(<TrackerRuleSheet host={host} />)}
					/>
				)}
			</View>
			{goal.status === "owed" && (
				<ProgressBar percent={goal.progress} color="warning" label={t("seeding.goal.title")} />
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 10 },
	heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12 },
	text: (isFullWidth: boolean) => ({ flexGrow: 1, flexBasis: isFullWidth ? "100%" : 0, gap: 1 }),
});
