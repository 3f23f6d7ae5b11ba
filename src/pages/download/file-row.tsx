import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDownloadChange } from "~/components/queue/change-sheets";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatBytes, formatPercent, formatReleaseName, joinLabels } from "~/i18n/format";
import type { Download } from "~/models/queue/download";
import type { FilePriority } from "~/models/queue/download-detail";
import type { FileNode } from "~/models/queue/file-tree";
import { Chip } from "~/primitives/chip";
import { Icon } from "~/primitives/icon";
import { ChevronDownIcon, ChevronRightIcon, DocumentIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useClientFeatures } from "~/queries/queue/client-features";

const INDENT_WIDTH = 14;
const MAX_INDENT_DEPTH = 4;

type NodeProps = { download: Download; node: FileNode };

function FilePrioritySheet({ download, node: { name, fileIndexes, priority } }: NodeProps) {
	const { t } = useTranslation();
	const { sendChange } = useDownloadChange({ downloads: [download] });
	const { filePriorities } = useClientFeatures(download.instanceId);
	const count = fileIndexes.length;
	return (
		<SelectSheet<FilePriority | null>
			title={t("clients.detail.priorityTitle")}
			subtitle={joinLabels(
				formatReleaseName(name),
				count > 1 && t("clients.detail.fileCount", { count }),
			)}
			options={[...filePriorities].reverse().map((value) => ({
				value,
				label: t(`clients.detail.priority.${value}`),
				description: value === "skip" ? t("clients.detail.skipHint", { count }) : undefined,
			}))}
			selectedValue={priority === "mixed" ? null : priority}
			onSelect={(value) =>
				value && sendChange({ type: "file_priority", fileIndexes, priority: value })
			}
		/>
	);
}

function NodeContent({ node }: { node: FileNode }) {
	const { t } = useTranslation();
	const { isExpanded, progress } = node;
	const isSkipped = node.priority === "skip";
	const runningColor = progress >= 100 ? "success" : "progress";
	const chevron = isExpanded ? ChevronDownIcon : ChevronRightIcon;
	return (
		<>
			<Icon glyph={isExpanded === null ? DocumentIcon : chevron} size={18} color="secondary" />
			<View style={styles.text}>
				<Text variant="label" color={isSkipped ? "secondary" : "primary"} numberOfLines={2}>
					{formatReleaseName(node.name)}
				</Text>
				<ProgressBar
					key={node.path}
					percent={progress}
					color={isSkipped ? "secondary" : runningColor}
				/>
				<Text variant="caption" color="secondary" isTabular>
					{joinLabels(
						formatPercent(progress),
						formatBytes(node.sizeBytes),
						isExpanded !== null &&
							t("clients.detail.fileCount", { count: node.fileIndexes.length }),
					)}
				</Text>
			</View>
		</>
	);
}

/** A file, or a directory that opens and closes. A directory's priority applies to all files below it. */
export function FileRow({
	download,
	node,
	onToggle,
}: NodeProps & { onToggle(path: string): void }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(download.instanceId);
	const isChipBelow = useHasLargeText();
	const { name, depth, isExpanded, path } = node;
	const priority = node.priority && t(`clients.detail.priority.${node.priority}`);
	return (
		<View style={styles.row(depth, isChipBelow)}>
			{isExpanded === null ? (
				<View style={styles.content(isChipBelow)}>
					<NodeContent node={node} />
				</View>
			) : (
				<Pressable
					aria-expanded={isExpanded}
					onPress={() => onToggle(path)}
					style={styles.content(isChipBelow)}
				>
					<NodeContent node={node} />
				</Pressable>
			)}
			{priority && (
				<View style={styles.priority}>
					<Chip
						label={priority}
						aria-label={t("clients.detail.priorityOf", { name, priority })}
						disabled={disabledReason !== null}
						onPress={() => openSheet(<FilePrioritySheet download={download} node={node} />)}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: (depth: number, isChipBelow: boolean) => ({
		flexDirection: "row",
		flexWrap: isChipBelow ? "wrap" : "nowrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: 12,
		paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: theme.colors.divider,
	}),
	content: (isFullWidth: boolean) => ({
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: isFullWidth ? "100%" : 0,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingVertical: 10,
	}),
	text: { flex: 1, gap: 5 },
	priority: { minWidth: 88 },
}));
