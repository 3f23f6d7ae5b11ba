import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeMissingSources } from "~/components/empty-state";
import { describeProblem } from "~/components/instances/problem-text";
import { memoizeByValue } from "~/components/memoize-by-value";
import { formatReleaseName } from "~/i18n/format";
import type { StackProblem } from "~/models/instances/stack-problem";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ActivityIcon, ChevronRightIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import type { InstanceLoadState } from "~/queries/use-instance-queries";

const MAX_LINE_COUNT = 3;

/** For a health problem, the service's own message states the cause more exactly than the title. */
function summarizeProblem(problem: StackProblem): string {
	const { title, message } = describeProblem(problem);
	return problem.type === "health" ? `${problem.instance.name}: ${message}` : title;
}

const TONE_ICONS = { success: SuccessIcon, warning: WarningIcon, secondary: ActivityIcon };

type SummaryCardProps = { tone: keyof typeof TONE_ICONS; title: string; children: ReactNode };

function SummaryCard({ tone, title, children }: SummaryCardProps) {
	return (
		<Card onPress={() => router.push("/problems")} style={styles.card(tone === "warning")}>
			<View style={styles.heading}>
				<Icon glyph={TONE_ICONS[tone]} size={20} color={tone} isBold />
				<Text variant="rowTitle" style={styles.title}>
					{title}
				</Text>
				<Icon glyph={ChevronRightIcon} size={14} color="secondary" />
			</View>
			<View style={styles.lines}>{children}</View>
		</Card>
	);
}

type ProblemLine = { key: string; text: string; isReleaseName: boolean };

function ProblemSummary({ count, lines }: { count: number; lines: ProblemLine[] }) {
	const { t } = useTranslation();
	const lineCountPerProblem = useHasLargeText() ? 2 : 1;
	const lineCount = count === 1 ? MAX_LINE_COUNT : lineCountPerProblem;
	return (
		<SummaryCard tone="warning" title={t("dashboard.problems.summary", { count })}>
			{lines.map(({ key, text, isReleaseName }) => (
				<Text
					key={key}
					variant="caption"
					color="secondary"
					ellipsizeMode={isReleaseName && lineCount === 1 ? "middle" : "tail"}
					numberOfLines={lineCount}
				>
					{lineCount > 1 ? formatReleaseName(text) : text}
				</Text>
			))}
		</SummaryCard>
	);
}

const MemoizedProblemSummary = memoizeByValue(ProblemSummary);

type ProblemsCardProps = {
	problems: StackProblem[];
	dismissedCount: number;
	/** The reads from which `problems` derives. */
	states: InstanceLoadState[];
};

/** The number of problems, and one line for each of the most urgent. */
export function ProblemsCard({ problems, dismissedCount, states }: ProblemsCardProps) {
	const { t } = useTranslation();
	const missingSources = problems.length === 0 && describeMissingSources(states);
	if (missingSources)
		return (
			<SummaryCard
				tone={missingSources.status === "failed" ? "warning" : "secondary"}
				title={t(`dashboard.problems.${missingSources.status}`)}
			>
				<Text variant="caption" color="secondary" numberOfLines={MAX_LINE_COUNT}>
					{missingSources.message}
				</Text>
			</SummaryCard>
		);
	if (problems.length === 0)
		return (
			<SummaryCard
				tone="success"
				title={t(
					dismissedCount > 0 ? "dashboard.problems.nothingNew" : "dashboard.problems.empty.title",
				)}
			>
				<Text variant="caption" color="secondary">
					{dismissedCount > 0
						? t("dashboard.problems.dismissedCount", { count: dismissedCount })
						: t("dashboard.problems.none")}
				</Text>
			</SummaryCard>
		);
	const shownProblems = problems.slice(0, MAX_LINE_COUNT);
	const lines = shownProblems.map((problem) => ({
		key: problem.key,
		text: summarizeProblem(problem),
		isReleaseName: problem.type === "download",
	}));
	return <MemoizedProblemSummary count={problems.length} lines={lines} />;
}

const styles = StyleSheet.create((theme) => ({
	card: (hasProblems: boolean) => ({
		flexGrow: 1,
		gap: 8,
		padding: 12,
		backgroundColor: hasProblems ? theme.colors.warningSurface : theme.colors.surface,
	}),
	heading: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 28 },
	title: { flex: 1 },
	lines: { gap: 2 },
}));
