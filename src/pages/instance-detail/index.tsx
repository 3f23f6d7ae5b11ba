import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { SERVICE_STYLES, ServiceIcon } from "~/components/instances/service-icon";
import { StatusDot } from "~/components/instances/status-dot";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { hasUpkeep } from "~/hooks/use-upkeep-instance";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { IconButton } from "~/primitives/icon-button";
import { EditIcon } from "~/primitives/icons";
import { MAX_HEADER_FONT_SCALE, Text } from "~/primitives/text";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { useInstanceOverview } from "~/queries/instances/overview";
import { refreshInstances } from "~/queries/refresh";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstanceCheck } from "~/state/instance-checks";
import { useInstance } from "~/state/instances";
import { ActiveCommandSection } from "./active-command-section";
import { CommandSection } from "./command-section";
import { ConnectionSection } from "./connection-section";
import { DisabledNotice } from "./disabled-notice";
import { DiskSection, HealthSection } from "./health-sections";
import { ManagerContent } from "./manager-content";
import { MetricCard } from "./metric-card";
import { ScreenLinks } from "./screen-links";
import { UpkeepSection } from "./upkeep-section";
import { useCloseAfterDeletion } from "./use-close-after-deletion";

function InstanceHeading({ instance: { id, type, name, enabled } }: { instance: Instance }) {
	const { t } = useTranslation();
	const { status, version } = useInstanceCheck(id);
	const isNarrow = useIsNarrow();
	const service = `${SERVICES[type].label} ${version ?? ""}`;
	return (
		<View style={styles.heading}>
			<ServiceIcon type={type} size={60} />
			<View style={styles.headingText}>
				<Text
					variant="title"
					role="heading"
					numberOfLines={3}
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
				>
					{name}
				</Text>
				<View style={styles.status}>
					<StatusDot status={enabled ? status : "unknown"} />
					<Text color="secondary" style={styles.headingText}>
						{joinLabels(t(`common.status.${enabled ? status : "disabled"}`), !isNarrow && service)}
					</Text>
				</View>
				{isNarrow && <Text color="secondary">{service}</Text>}
			</View>
		</View>
	);
}

function InstanceDetail({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const { id: instanceId, name, type } = instance;
	const runtime = useRuntime();
	const overview = useInstanceOverview(instance);
	const isManager = SERVICES[type].capability === "library";
	const editButton = (
		<IconButton
			icon={EditIcon}
			label={t("instanceDetail.edit", { name })}
			onPress={() => router.push({ pathname: "/connect", params: { instanceId } })}
		/>
	);
	return (
		<Screen
			title={name}
			isTitleHidden
			tint={SERVICE_STYLES[type].color}
			actions={editButton}
			onRefresh={() => refreshInstances(runtime, [instance])}
		>
			<ScreenScroll isNarrow={!isManager || !overview}>
				<InstanceHeading instance={instance} />
				{overview ? (
					<>
						<LoadNotices states={[overview]} />
						<MetricCard overview={overview} />
						{isManager && <ManagerContent instance={instance} />}
						<HealthSection issues={overview.healthIssues} />
						{hasUpkeep(instance) && <ActiveCommandSection instance={instance} />}
						<ScreenLinks instance={instance} />
						<DiskSection disks={overview.disks} />
						{isManager && <CommandSection instance={instance} />}
						{hasUpkeep(instance) && <UpkeepSection instance={instance} />}
					</>
				) : (
					<DisabledNotice instanceId={instanceId} />
				)}
				<ConnectionSection instance={instance} />
			</ScreenScroll>
		</Screen>
	);
}

export function InstanceDetailPage() {
	const instance = useInstance(useLocalSearchParams<{ instanceId: string }>().instanceId);
	const { isClosing } = useCloseAfterDeletion(instance !== undefined);
	if (isClosing) return null;
	return instance ? <InstanceDetail instance={instance} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: 14, marginBottom: 4 },
	headingText: { flex: 1 },
	status: { flexDirection: "row", alignItems: "center", gap: 6 },
});
