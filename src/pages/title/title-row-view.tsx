import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import type { QueueRow } from "~/models/queue/queue-row";
import { Notice } from "~/primitives/notice";
import { getTitlePartsQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { GroupRow } from "./group-row";
import { PartRow, StatusRowSkeleton } from "./part-row";
import { describePart } from "./part-status";
import type { TitleRow } from "./title-rows";

type TitleRowViewProps = {
	row: TitleRow;
	title: Title;
	instance: Instance;
	downloads: QueueRow[];
	now: number;
	onToggleGroup(groupId: number): void;
};

export function TitleRowView({
	row,
	title,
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
					title={title}
					group={row.group}
					isExpanded={row.isExpanded}
					onToggle={() => onToggleGroup(row.group.id)}
				/>
			);
		case "part": {
			const { group, part } = row;
			// A queue item's `parts` are episodes for a series, and albums, not tracks, for an artist.
			const coveredId = group.kind === "album" ? group.id : part.id;
			const download = downloads.find(({ item }) => item?.parts.some(({ id }) => id === coveredId));
			const status = describePart(part, { download, now, isTitleMonitored: title.monitored });
			return <PartRow title={title} group={group} part={part} status={status} />;
		}
		case "partsFailure": {
			const query = getTitlePartsQuery(runtime, title, row.group.id);
			return (
				<View style={styles.notice}>
					<QueryFailureNotice
						error={row.error}
						instanceName={instance.name}
						onRetry={() => runtime.queryClient.prefetchQuery(query)}
					/>
				</View>
			);
		}
		case "noGroups":
			return (
				<View style={styles.notice}>
					<Notice tone="neutral" message={t("title.noGroups", { name: instance.name })} />
				</View>
			);
		case "skeleton":
			return <StatusRowSkeleton />;
	}
}

const styles = StyleSheet.create({
	notice: { paddingTop: 12 },
});
