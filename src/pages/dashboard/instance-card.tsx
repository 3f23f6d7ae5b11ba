import { type Href, router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { getMainMetric } from "~/components/instances/metric-text";
import { ServiceIcon } from "~/components/instances/service-icon";
import { StatusDot } from "~/components/instances/status-dot";
import { useCachedLabel } from "~/components/load-notices";
import { memoizeByValue } from "~/components/memoize-by-value";
import { describeFailure } from "~/i18n/describe-failure";
import type { Instance } from "~/models/instances/instance";
import { filterWarnings } from "~/models/instances/stack-problem";
import { Card } from "~/primitives/card";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { type InstanceOverview, useInstanceOverview } from "~/queries/instances/overview";
import { isConnectedAtom } from "~/state/instance-checks";
import { describeLabels } from "./card-labels";
import { MissingLink } from "./missing-link";

function getTarget({ instance: { id, type }, status }: InstanceOverview): Href {
	if (status === "auth_failed") return { pathname: "/connect", params: { instanceId: id } };
	return SERVICES[type].capability === "downloads" ? `/client/${id}` : `/instance/${id}`;
}

type CardMetricsProps = { overview: InstanceOverview; isLive: boolean };

function CardMetrics({ overview: { instance, metrics, healthIssues }, isLive }: CardMetricsProps) {
	const { t } = useTranslation();
	const mainMetric = metrics && getMainMetric(instance.type, metrics);
	const warningCount = filterWarnings(healthIssues).length;
	return (
		<>
			{mainMetric && (
				<Text variant="metric" color={isLive ? "primary" : "secondary"} isTabular>
					{mainMetric.value}
					<Text variant="caption" color="secondary">
						{" "}
						{mainMetric.unit}
					</Text>
				</Text>
			)}
			{!mainMetric && isLive && <SkeletonLine variant="metric" width="55%" />}
			<View style={styles.captions}>
				{metrics && (
					<Text variant="caption" color="secondary" isTabular>
						{describeLabels(instance.type, metrics)}
					</Text>
				)}
				{!metrics && isLive && <SkeletonLine variant="caption" width="85%" />}
				{warningCount > 0 && (
					<Text variant="caption" color="warning">
						{t("dashboard.label.warnings", { count: warningCount })}
					</Text>
				)}
			</View>
		</>
	);
}

/** Why the card's values are not live, and their age or the next step. */
function CardStatus({ overview: { status, failure, updatedAt } }: { overview: InstanceOverview }) {
	const { t } = useTranslation();
	const isConnected = useAtomValue(isConnectedAtom);
	const cachedLabel = useCachedLabel(updatedAt);
	if (!isConnected || !failure) {
		return (
			<Text variant="caption" color="secondary">
				{cachedLabel ?? t("common.status.offline")}
			</Text>
		);
	}
	// A read can fail before the status check has ended, or although it passes.
	const hasCheckFailed = status === "offline" || status === "auth_failed";
	return (
		<View style={cachedLabel ? styles.captions : undefined}>
			<Text variant={cachedLabel ? "caption" : "label"} color="error">
				{hasCheckFailed ? t(`common.status.${status}`) : describeFailure(failure).title}
			</Text>
			<Text variant="caption" color="secondary">
				{cachedLabel ?? t(status === "auth_failed" ? "dashboard.tapToEdit" : "dashboard.tapToFix")}
			</Text>
		</View>
	);
}

type CardLayoutProps = { isNameBelowIcon: boolean };

function OverviewCard({
	overview,
	isNameBelowIcon,
}: CardLayoutProps & { overview: InstanceOverview }) {
	const { instance, status, failure, metrics } = overview;
	const missingCount = (metrics?.capability === "library" && metrics.missingCount) || 0;
	const isConnected = useAtomValue(isConnectedAtom);
	const isLive = isConnected && !failure;
	const name = (
		<Text variant="label" numberOfLines={1}>
			{instance.name}
		</Text>
	);
	return (
		<View style={styles.container}>
			<Card onPress={() => router.push(getTarget(overview))} style={styles.card}>
				<View style={styles.header}>
					<ServiceIcon type={instance.type} size={24} />
					<View style={styles.name}>{!isNameBelowIcon && name}</View>
					<StatusDot status={isConnected ? status : "unknown"} />
				</View>
				{isNameBelowIcon && name}
				<CardMetrics overview={overview} isLive={isLive} />
				{!isLive && <CardStatus overview={overview} />}
			</Card>
			{missingCount > 0 && isLive && <MissingLink instance={instance} count={missingCount} />}
		</View>
	);
}

const MemoizedOverviewCard = memoizeByValue(OverviewCard);

/** It subscribes to its own instance only. */
export function InstanceCard({
	instance,
	isNameBelowIcon,
}: CardLayoutProps & { instance: Instance }) {
	const overview = useInstanceOverview(instance);
	const isConnected = useAtomValue(isConnectedAtom);
	if (!overview) return null;
	// A live card shows no age, so a new `updatedAt` alone must not render it.
	const updatedAt = isConnected && !overview.failure ? null : overview.updatedAt;
	return (
		<MemoizedOverviewCard overview={{ ...overview, updatedAt }} isNameBelowIcon={isNameBelowIcon} />
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1 },
	card: { flexGrow: 1, minHeight: 106, padding: 12 },
	header: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: 10 },
	name: { flex: 1 },
	captions: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
