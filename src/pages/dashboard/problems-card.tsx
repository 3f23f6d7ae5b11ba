import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeProblem } from "~/components/overview/problem-text";
import { joinFacts } from "~/i18n/format";
import type { StackProblem } from "~/models/stack-problem";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon, WarningIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

const NAMED_PROBLEM_COUNT = 3;

export function ProblemsCard({ problems }: { problems: StackProblem[] }) {
	const { t } = useTranslation();
	const titles = new Set(
		problems.slice(0, NAMED_PROBLEM_COUNT).map((problem) => describeProblem(problem).title),
	);
	return (
		<Card onPress={() => router.push("/problems")} style={styles.card}>
			<Icon glyph={WarningIcon} size={22} color="warning" isBold />
			<View style={styles.text}>
				<Text variant="rowTitle">
					{t("dashboard.problems.summary", { count: problems.length })}
				</Text>
				<Text variant="caption" color="secondary" numberOfLines={2}>
					{joinFacts(...titles)}
				</Text>
			</View>
			<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
	text: { flex: 1 },
});
