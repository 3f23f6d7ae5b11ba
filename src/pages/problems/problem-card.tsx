import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { RetryButton } from "~/components/instances/fix-button";
import { createLinkHandler } from "~/components/instances/link-handler";
import { describeProblem } from "~/components/instances/problem-text";
import { ServiceIcon } from "~/components/instances/service-icon";
import { FailingTrackerButtons } from "~/components/queue/failing-tracker";
import { ProblemSheet } from "~/components/queue/problem-sheet";
import { RowPoster } from "~/components/queue/row-poster";
import { describeProblemCause } from "~/components/queue/row-text";
import { useFixActions } from "~/components/queue/use-fix-actions";
import { useRowNames } from "~/components/queue/use-row-names";
import { formatReleaseName } from "~/i18n/format";
import type { HealthIssue } from "~/models/instances/health";
import type { Instance } from "~/models/instances/instance";
import type { StackProblem } from "~/models/instances/stack-problem";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { IconButton } from "~/primitives/icon-button";
import { CloseIcon, ScanIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { useEnabledInstances } from "~/state/instances";

const LEADING_SIZE = 40;
const MAX_MESSAGE_LINE_COUNT = 8;

type DownloadProblem = Extract<StackProblem, { type: "download" }>;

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

function InstanceFixes({ problem }: { problem: Exclude<StackProblem, DownloadProblem> }) {
	const { t } = useTranslation();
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
					<RetryButton instanceIds={[instanceId]} variant="secondary" isCompact />
				</>
			);
		}
		case "tracker":
			return <FailingTrackerButtons tracker={problem.tracker} />;
		case "low_disk":
			return (
				<Button
					isCompact
					label={t("dashboard.problems.lowDisk.action")}
					onPress={() => router.push("/storage")}
				/>
			);
		case "health":
			return <HealthFixes instance={problem.instance} issue={problem.issue} />;
		case "open_issues":
			return (
				<Button
					isCompact
					label={t("issues.problem.action")}
					onPress={() => router.push("/issues")}
				/>
			);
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

type CardLayoutProps = {
	leading: ReactNode;
	title: string;
	message: string | undefined;
	/** A line in the warning colour below `message`. */
	detail?: string;
	/** The buttons. */
	children: ReactNode;
};

function CardLayout({ leading, title, message, detail, children }: CardLayoutProps) {
	const isNarrow = useIsNarrow();
	const cause = (
		<View style={styles.cause}>
			<Text color="secondary" numberOfLines={MAX_MESSAGE_LINE_COUNT}>
				{message}
			</Text>
			{detail ? (
				<Text variant="caption" color="warning" numberOfLines={isNarrow ? 4 : 2}>
					{detail}
				</Text>
			) : null}
		</View>
	);
	return (
		<Card style={styles.card}>
			<View style={styles.heading(isNarrow)}>
				{leading}
				<View style={styles.text}>
					<Text variant="rowTitle" role="heading" numberOfLines={isNarrow ? 5 : 3}>
						{formatReleaseName(title)}
					</Text>
					{!isNarrow && cause}
				</View>
			</View>
			{isNarrow && cause}
			<View style={styles.fixes(isNarrow)}>{children}</View>
		</Card>
	);
}

function DownloadProblemCard({ problem }: { problem: DownloadProblem }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { row, cause } = problem;
	const names = useRowNames(row);
	const [mainFix] = useFixActions(row);
	const { title, message } = describeProblem(problem);
	return (
		<CardLayout
			leading={
				<RowPoster instanceId={row.item?.instanceId} title={row.item?.title} width={LEADING_SIZE} />
			}
			title={title}
			message={describeProblemCause(row, cause, names)}
			detail={mainFix?.disabledReason ?? message}
		>
			{mainFix && (
				<Button
					isCompact
					label={mainFix.label}
					disabled={mainFix.disabledReason !== null}
					onPress={mainFix.onPress}
				/>
			)}
			<Button
				isCompact
				variant="secondary"
				label={t("dashboard.problems.download.otherFixes")}
				onPress={() => openSheet(<ProblemSheet row={row} />)}
			/>
		</CardLayout>
	);
}

function CauseCard({ problem }: { problem: StackProblem }) {
	if (problem.type === "download") return <DownloadProblemCard problem={problem} />;
	const { title, message } = describeProblem(problem);
	return (
		<CardLayout
			leading={
				problem.type === "tracker" ? (
					<View style={styles.trackerIcon}>
						<Icon glyph={ScanIcon} size={22} color="warning" isBold />
					</View>
				) : (
					<ServiceIcon type={problem.instance.type} size={LEADING_SIZE} />
				)
			}
			title={title}
			message={message}
		>
			<InstanceFixes problem={problem} />
		</CardLayout>
	);
}

/** States the cause, and offers the fix as its main button. */
export function ProblemCard({ problem, onDismiss }: { problem: StackProblem; onDismiss(): void }) {
	const { t } = useTranslation();
	return (
		<View style={styles.frame}>
			<CauseCard problem={problem} />
			<View style={styles.dismissButton}>
				<IconButton
					icon={CloseIcon}
					color="secondary"
					label={t("dashboard.problems.dismiss", { title: describeProblem(problem).title })}
					onPress={onDismiss}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	trackerIcon: {
		width: LEADING_SIZE,
		height: LEADING_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.warningSurface,
	},
	card: { flexGrow: 1, justifyContent: "space-between", gap: 12 },
	heading: (isNarrow: boolean) => ({
		flexDirection: "row",
		alignItems: isNarrow ? "center" : "flex-start",
		gap: 12,
	}),
	cause: { gap: 2 },
	text: { flex: 1, gap: 2, paddingRight: 28 },
	frame: { flexGrow: 1 },
	dismissButton: { position: "absolute", top: 2, right: 2 },
	fixes: (isNarrow: boolean) => ({
		flexDirection: "row",
		flexWrap: "wrap",
		gap: 8,
		paddingLeft: isNarrow ? 0 : LEADING_SIZE + 12,
	}),
}));
