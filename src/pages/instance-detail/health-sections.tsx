import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { createLinkHandler } from "~/components/instances/link-handler";
import { describeDisk, describeHealthIssue } from "~/i18n/describe-health";
import { formatBytes, joinLabels } from "~/i18n/format";
import type { Disk, HealthIssue } from "~/models/instances/health";
import { isLowOnSpace } from "~/models/instances/stack-problem";
import { Icon } from "~/primitives/icon";
import { ExternalLinkIcon } from "~/primitives/icons";
import { TONE_ICONS } from "~/primitives/notice";
import { ProgressBar } from "~/primitives/progress-bar";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";

export function HealthSection({ issues }: { issues: HealthIssue[] }) {
	const { t } = useTranslation();
	if (issues.length === 0) return null;
	return (
		<RowGroup title={t("instanceDetail.health")}>
			{issues.map((issue) => {
				const { source, severity, helpUrl } = issue;
				const message = describeHealthIssue(issue);
				const tone = severity === "notice" ? "progress" : severity;
				const openHelp = createLinkHandler(helpUrl);
				return (
					<Row
						key={source + message}
						leading={<Icon glyph={TONE_ICONS[tone]} size={22} color={tone} isBold />}
						title={t(`instanceDetail.severity.${severity}`)}
						subtitle={message}
						trailing={
							openHelp ? <Icon glyph={ExternalLinkIcon} size={18} color="secondary" /> : null
						}
						onPress={openHelp}
					/>
				);
			})}
		</RowGroup>
	);
}

function DiskRow({ disk }: { disk: Disk }) {
	const { t } = useTranslation();
	const { freeBytes, totalBytes } = disk;
	const isLow = isLowOnSpace(disk);
	const free = formatBytes(freeBytes);
	const space = totalBytes
		? t("instanceDetail.freeOfTotal", { free, total: formatBytes(totalBytes) })
		: t("instanceDetail.free", { free });
	return (
		<View style={styles.disk}>
			<View style={styles.diskHeader}>
				<Text variant="rowTitle" numberOfLines={1} style={styles.diskLabel}>
					{describeDisk(disk)}
				</Text>
				<Text variant="caption" color={isLow ? "warning" : "secondary"} isTabular>
					{joinLabels(isLow && t("instanceDetail.almostFull"), space)}
				</Text>
			</View>
			{totalBytes ? (
				<ProgressBar
					percent={100 - (freeBytes / totalBytes) * 100}
					color={isLow ? "warning" : "progress"}
				/>
			) : null}
		</View>
	);
}

export function DiskSection({ disks }: { disks: Disk[] }) {
	const { t } = useTranslation();
	if (disks.length === 0) return null;
	return (
		<RowGroup title={t("instanceDetail.disks")}>
			{disks.map((disk) => (
				<DiskRow key={disk.label} disk={disk} />
			))}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	disk: { gap: 8, paddingVertical: 14 },
	diskHeader: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: 12,
	},
	diskLabel: { flexShrink: 1 },
});
