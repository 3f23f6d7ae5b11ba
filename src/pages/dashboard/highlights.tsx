import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RetryButton } from "~/components/instances/fix-button";
import { OfflineBanner } from "~/components/load-notices";
import { SpeedTile } from "~/components/queue/speed-card";
import { isUnreachable } from "~/models/failure";
import { OfflineIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { useStackProblems } from "~/queries/instances/use-stack-problems";
import { isConnectedAtom } from "~/state/instance-checks";
import { ProblemsCard } from "./problems-card";

const COLUMN_WIDTH = 300;

function UnreachableNotice({ instanceIds }: { instanceIds: string[] }) {
	const { t } = useTranslation();
	return (
		<Notice
			tone="warning"
			icon={OfflineIcon}
			title={t("dashboard.unreachable.title")}
			message={t("dashboard.unreachable.message")}
			trailing={<RetryButton instanceIds={instanceIds} variant="secondary" isCompact />}
		/>
	);
}

type HighlightsProps = {
	hasSpeed: boolean;
	/** Stacks the cards in a column of fixed width, beside the arrivals. */
	isColumn: boolean;
};

/** The total speed and the problems, or on a line of its own the one cause for which no instance has live values. */
export function Highlights({ hasSpeed, isColumn }: HighlightsProps) {
	const { overviews, queue, problems, problemStates, dismissedProblems } = useStackProblems();
	const isStacked = useIsNarrow() || isColumn;
	if (!useAtomValue(isConnectedAtom))
		return (
			<View style={styles.notice}>
				<OfflineBanner />
			</View>
		);
	if (overviews.length > 1 && overviews.every(({ failure }) => failure && isUnreachable(failure)))
		return (
			<View style={styles.notice}>
				<UnreachableNotice instanceIds={overviews.map(({ instance }) => instance.id)} />
			</View>
		);
	return (
		<View style={styles.highlights(isStacked, isColumn ? COLUMN_WIDTH : undefined)}>
			{hasSpeed && queue.states.length > 0 && (
				<View style={styles.cell(isStacked)}>
					<SpeedTile queue={queue} onPress={() => router.navigate("/queue")} />
				</View>
			)}
			<View style={styles.cell(isStacked)}>
				<ProblemsCard
					problems={problems}
					dismissedCount={dismissedProblems.length}
					states={problemStates}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { width: "100%" },
	highlights: (isStacked: boolean, width: number | undefined) => ({
		flexDirection: isStacked ? "column" : "row",
		gap: 8,
		width,
	}),
	cell: (isStacked: boolean) => (isStacked ? { flexGrow: 1 } : { flex: 1 }),
});
