import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RetryButton } from "~/components/fix-button";
import { createLinkHandler } from "~/components/overview/link-handler";
import { describeProblem } from "~/components/overview/problem-text";
import { Poster } from "~/components/poster";
import { ProblemSheet } from "~/components/queue/problem-sheet";
import { ServiceIcon } from "~/components/service-icon";
import type { HealthIssue } from "~/models/health";
import type { Instance } from "~/models/instance";
import type { StackProblem } from "~/models/stack-problem";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { FileIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useEnabledInstances } from "~/state/instances";

const LEADING_SIZE = 40;

function HealthFixes({ instance, issue }: { instance: Instance; issue: HealthIssue }) {
	const { t } = useTranslation();
	const canOpenIndexers =
		useEnabledInstances("indexers").length > 0 && issue.source.startsWith("Indexer");
	const openHelp = createLinkHandler(issue.helpUrl);
	return (
		<>
			{canOpenIndexers ? (
				<Button
					isCompact
					label={t("dashboard.problems.health.openIndexers")}
					onPress={() => router.push("/indexers")}
				/>
			) : (
				<Button
					isCompact
					label={t("dashboard.problems.health.open", { name: instance.name })}
					onPress={() => router.push(`/instance/${instance.id}`)}
				/>
			)}
			{openHelp && (
				<Button
					isCompact
					variant="secondary"
					label={t("dashboard.problems.health.help")}
					onPress={openHelp}
				/>
			)}
		</>
	);
}

function Fixes({ problem }: { problem: StackProblem }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	switch (problem.type) {
		case "instance_failed": {
			const { id: instanceId, name } = problem.instance;
			return (
				<>
					<Button
						isCompact
						label={t("dashboard.problems.editInstance", { name })}
						onPress={() => router.push({ pathname: "/connect", params: { instanceId } })}
					/>
					<RetryButton instanceId={instanceId} />
				</>
			);
		}
		case "download":
			return (
				<Button
					isCompact
					label={t("dashboard.problems.download.action")}
					onPress={() => openSheet(<ProblemSheet row={problem.row} />)}
				/>
			);
		case "low_disk":
			return (
				<Button
					isCompact
					label={t("dashboard.problems.lowDisk.action")}
					onPress={() => router.push(`/instance/${problem.instance.id}`)}
				/>
			);
		case "health":
			return <HealthFixes instance={problem.instance} issue={problem.issue} />;
		case "pending_requests":
			return (
				<Button
					isCompact
					label={t("dashboard.problems.requests.action")}
					onPress={() => router.push("/requests")}
				/>
			);
	}
}

function Leading({ problem }: { problem: StackProblem }) {
	if (problem.type !== "download")
		return <ServiceIcon type={problem.instance.type} size={LEADING_SIZE} />;
	const { item, name } = problem.row;
	return (
		<Poster
			instanceId={item?.instanceId}
			location={item?.title?.poster}
			title={name}
			placeholderIcon={FileIcon}
			width={LEADING_SIZE}
		/>
	);
}

/** States the cause, and offers the fix as its main button. */
export function ProblemCard({ problem }: { problem: StackProblem }) {
	const { title, message } = describeProblem(problem);
	const detail = problem.type === "download" && problem.row.problem?.messages[0];
	return (
		<Card style={styles.card}>
			<Leading problem={problem} />
			<View style={styles.body}>
				<Text
					variant="rowTitle"
					role="heading"
					color={problem.type === "instance_failed" ? "error" : "primary"}
				>
					{title}
				</Text>
				<Text color="secondary" numberOfLines={5}>
					{message}
				</Text>
				{detail ? (
					<Text variant="caption" color="warning" numberOfLines={2}>
						{detail}
					</Text>
				) : null}
				<View style={styles.fixes}>
					<Fixes problem={problem} />
				</View>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "flex-start", gap: 12, marginBottom: 8 },
	body: { flex: 1, gap: 2 },
	fixes: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 10 },
});
