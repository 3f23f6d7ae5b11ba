import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { describeProblem } from "~/components/instances/problem-text";
import type { StackProblem } from "~/models/instances/stack-problem";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon, WarningIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

const MAX_LINE_COUNT = 3;

/** For a health problem, the service's own message states the cause more exactly than the title. */
function summarizeProblem(problem: StackProblem): string {
	const { title, message } = describeProblem(problem);
	return problem.type === "health" ? `${problem.instance.name}: ${message}` : title;
}

/** The number of problems, and one line for each of the most urgent. */
export function ProblemsCard({ problems }: { problems: StackProblem[] }) {
	const { t } = useTranslation();
	return (
		<Card onPress={() => router.push("/problems")} style={styles.card}>
			<Icon glyph={WarningIcon} size={22} color="warning" isBold />
			<View style={styles.text}>
				<Text variant="rowTitle">
					{t("dashboard.problems.summary", { count: problems.length })}
				</Text>
				{problems.slice(0, MAX_LINE_COUNT).map((problem) => (
					<Text
						key={problem.key}
						variant="caption"
						color="secondary"
						ellipsizeMode={problem.type === "download" ? "middle" : "tail"}
						numberOfLines={1}
					>
						{summarizeProblem(problem)}
					</Text>
				))}
			</View>
			<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
	text: { flex: 1, gap: 1 },
});
