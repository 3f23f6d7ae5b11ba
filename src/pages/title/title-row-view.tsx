import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Instance } from "~/models/instance";
import type { QueueRow } from "~/models/queue-row";
import type { TitleDetail } from "~/models/title";
import { Notice } from "~/primitives/notice";
import { SectionHeader } from "~/primitives/section";
import { useRuntime } from "~/queries/runtime";
import { getTitlePartsQuery } from "~/queries/title-detail";
import { GroupRow } from "./group-row";
import { LoadFailure } from "./load-failure";
import { PartRow, StatusRow, StatusRowSkeleton } from "./part-row";
import { describeAbsentFile, describeFile, describePart } from "./part-status";
import type { TitleRow } from "./title-rows";

type TitleRowViewProps = {
	row: TitleRow;
	detail: TitleDetail;
	instance: Instance;
	downloads: QueueRow[];
	now: number;
	onToggleGroup(groupId: number): void;
};

export function TitleRowView({
	row,
	detail,
	instance,
	downloads,
	now,
	onToggleGroup,
}: TitleRowViewProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	switch (row.type) {
		case "group":
			return (
				<GroupRow
					title={detail}
					group={row.group}
					isExpanded={row.isExpanded}
					onToggle={() => onToggleGroup(row.group.id)}
				/>
			);
		case "part": {
			const { group, part } = row;
			// A download covers episodes, but whole albums.
			const coveredId = group.kind === "album" ? group.id : part.id;
			const download = downloads.find(({ item }) => item?.parts.some(({ id }) => id === coveredId));
			const status = describePart(part, download, now);
			return <PartRow title={detail} groupId={group.id} part={part} status={status} />;
		}
		case "partsFailure": {
			const query = getTitlePartsQuery(runtime, detail, row.group.id);
			return (
				<View style={styles.block}>
					<LoadFailure
						error={row.error}
						instanceName={instance.name}
						onRetry={() => runtime.queryClient.prefetchQuery(query)}
					/>
				</View>
			);
		}
		case "filesHeading":
			return (
				<View style={styles.heading}>
					<SectionHeader title={t("title.files", { count: Math.max(1, detail.files.length) })} />
				</View>
			);
		case "file":
			return <StatusRow name={row.file.name ?? detail.title} status={describeFile(row.file)} />;
		case "noFile":
			return (
				<StatusRow
					name={t("title.status.noFile")}
					status={describeAbsentFile(detail, downloads[0])}
				/>
			);
		case "noGroups":
			return (
				<View style={styles.block}>
					<Notice tone="neutral" message={t("title.noGroups", { name: instance.name })} />
				</View>
			);
		case "skeleton":
			return <StatusRowSkeleton />;
	}
}

const styles = StyleSheet.create({
	block: { paddingTop: 12 },
	heading: { paddingTop: 12 },
});
