import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { FileSheet } from "~/components/library/files/file-sheet";
import { ScopeMenuSheet } from "~/components/library/scope-menu-sheet";
import { getEpisodeTarget, getGroupTarget } from "~/components/library/use-scope-actions";
import { openEpisode } from "~/components/navigation/title-links";
import { joinLabels } from "~/i18n/format";
import type { Title, TitleGroup, TitlePart } from "~/models/library/title";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { AbsentIcon, ClockIcon, DownloadIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { ContentColor } from "~/theme/tokens";
import type { PartState, PartStatus } from "./part-status";

const STATE_STYLES: Record<PartState, { icon: IconGlyph; color: ContentColor }> = {
	downloaded: { icon: SuccessIcon, color: "success" },
	downloading: { icon: DownloadIcon, color: "progress" },
	upcoming: { icon: ClockIcon, color: "secondary" },
	missing: { icon: WarningIcon, color: "warning" },
	absent: { icon: AbsentIcon, color: "secondary" },
};

type StatusRowProps = {
	number: string;
	name: string;
	status: PartStatus;
	/** Follows the status text. */
	note?: string | null;
	onPress?(): void;
	onLongPress?(): void;
};

/** An episode or a track, with its state in words and as an icon. */
function StatusRow({ number, name, status, note, onPress, onLongPress }: StatusRowProps) {
	const { icon, color } = STATE_STYLES[status.state];
	const isDownloaded = status.state === "downloaded";
	return (
		<ListRow
			testID="status-row"
			leading={
				<Text color="secondary" isTabular style={styles.number}>
					{number}
				</Text>
			}
			trailing={<Icon glyph={icon} size={22} color={color} isBold={isDownloaded} />}
			onPress={onPress}
			onLongPress={onLongPress}
		>
			<Text variant="label" numberOfLines={2}>
				{name}
			</Text>
			<Text variant="caption" color={isDownloaded ? "secondary" : color}>
				{joinLabels(status.text, note)}
			</Text>
		</ListRow>
	);
}

export function StatusRowSkeleton() {
	return (
		<ListRow>
			<SkeletonLine variant="label" width="45%" />
			<SkeletonLine variant="caption" width="30%" />
		</ListRow>
	);
}

function formatTrackLength(seconds: number): string {
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

type PartRowProps = { title: Title; group: TitleGroup; part: TitlePart; status: PartStatus };

/** An episode opens its screen, or its menu on a long press. A track opens its file. */
export function PartRow({ title, group, part, status }: PartRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { id, number, monitored, durationSeconds, file } = part;
	const name = part.title || t("title.untitled");
	if (monitored === null) {
		const length = durationSeconds ? formatTrackLength(durationSeconds) : null;
		const openFile = () =>
			openSheet(
				<FileSheet
					target={getGroupTarget(title, group)}
					isSelected={({ parts }) => parts.some((track) => track.id === id)}
				/>,
			);
		return (
			<StatusRow
				number={number}
				name={name}
				status={status}
				note={length}
				onPress={file ? openFile : undefined}
			/>
		);
	}
	const target = getEpisodeTarget(title, group.id, part);
	return (
		<StatusRow
			number={number}
			name={name}
			status={status}
			note={monitored ? null : t("title.notMonitored")}
			onPress={() => openEpisode(title.instanceId, title.remoteId, id)}
			onLongPress={() =>
				openSheet(
					<ScopeMenuSheet
						target={target}
						heading={joinLabels(target.scopeLabel, name)}
						fileCount={file ? 1 : 0}
					/>,
				)
			}
		/>
	);
}

const styles = StyleSheet.create({ number: { minWidth: 18 } });
