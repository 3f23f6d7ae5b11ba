import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RowColumns } from "~/components/queue/row-columns";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatBytes, formatPercent, formatReleaseName, joinLabels } from "~/i18n/format";
import type { Download } from "~/models/queue/download";
import type { DownloadFile, FilePriority } from "~/models/queue/download-detail";
import { Chip } from "~/primitives/chip";
import { ListRow } from "~/primitives/list-row";
import { ProgressBar } from "~/primitives/progress-bar";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useClientCommand } from "~/queries/queue/client-commands";

type FileRowProps = { download: Download; file: DownloadFile; priorities: readonly FilePriority[] };

/** Omits the torrent's own directory, which all its files share. */
function splitPath(path: string): { name: string; subdirectory: string } {
	const segments = path.split("/");
	return { name: segments.at(-1) ?? path, subdirectory: segments.slice(1, -1).join("/") };
}

function PrioritySheet({ download, file, priorities }: FileRowProps) {
	const { t } = useTranslation();
	const runCommand = useClientCommand(download.instanceId);
	return (
		<SelectSheet<FilePriority>
			title={t("clients.detail.priorityTitle")}
			subtitle={splitPath(file.path).name}
			options={[...priorities].reverse().map((value) => ({
				value,
				label: t(`clients.detail.priority.${value}`),
				description: value === "skip" ? t("clients.detail.skipHint") : undefined,
			}))}
			selectedValue={file.priority ?? "normal"}
			onSelect={(priority) =>
				runCommand((commands) => commands.setFilePriority(download.id, file.index, priority))
			}
		/>
	);
}

export function FileRow(props: FileRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const hasColumns = useFitsTwoColumns();
	const { download, file } = props;
	const disabledReason = useWriteDisabledReason(download.instanceId);
	const { name, subdirectory } = splitPath(file.path);
	const isSkipped = file.priority === "skip";
	const runningColor = file.progress === 100 ? "success" : "progress";
	const priority = file.priority && t(`clients.detail.priority.${file.priority}`);
	const priorityChip = priority && (
		<View style={styles.priority}>
			<Chip
				label={priority}
				aria-label={t("clients.detail.priorityOf", { name, priority })}
				disabled={disabledReason !== null}
				onPress={() => openSheet(<PrioritySheet {...props} />)}
			/>
		</View>
	);
	const title = (
		<Text variant="label" color={isSkipped ? "secondary" : "primary"} numberOfLines={2}>
			{formatReleaseName(name)}
		</Text>
	);
	const progress = (
		<View style={styles.progress}>
			<ProgressBar
				key={file.index}
				percent={file.progress}
				color={isSkipped ? "secondary" : runningColor}
			/>
			<Text variant="caption" color="secondary" numberOfLines={1} isTabular>
				{joinLabels(formatPercent(file.progress), formatBytes(file.sizeBytes), subdirectory)}
			</Text>
		</View>
	);
	return (
		<ListRow trailing={priorityChip}>
			{hasColumns ? (
				<RowColumns first={title} second={progress} />
			) : (
				<>
					{title}
					{progress}
				</>
			)}
		</ListRow>
	);
}

const styles = StyleSheet.create({
	progress: { gap: 6, paddingTop: 4 },
	priority: { minWidth: 88 },
});
