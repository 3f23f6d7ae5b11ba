import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { formatEpisodeCode, joinLabels } from "~/i18n/format";
import type { Title, TitlePart } from "~/models/library/title";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { AbsentIcon, ClockIcon, DownloadIcon, SuccessIcon, WarningIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { ContentColor } from "~/theme/tokens";
import type { PartState, PartStatus } from "./part-status";
import { ScopeMenuSheet } from "./scope-menu-sheet";

const STATE_STYLES: Record<PartState, { icon: IconGlyph; color: ContentColor }> = {
	downloaded: { icon: SuccessIcon, color: "success" },
	downloading: { icon: DownloadIcon, color: "progress" },
	upcoming: { icon: ClockIcon, color: "secondary" },
	missing: { icon: WarningIcon, color: "warning" },
	absent: { icon: AbsentIcon, color: "secondary" },
};

type StatusRowProps = {
	number?: string;
	name: string;
	status: PartStatus;
	/** Follows the status text. */
	note?: string | null;
	onPress?(): void;
};

/** An episode, a track or a file, with its state in words and as an icon. */
export function StatusRow({ number, name, status, note, onPress }: StatusRowProps) {
	const { icon, color } = STATE_STYLES[status.state];
	const isDownloaded = status.state === "downloaded";
	return (
		<ListRow
			testID="status-row"
			leading={
				number !== undefined && (
					<Text color="secondary" isTabular style={styles.number}>
						{number}
					</Text>
				)
			}
			trailing={<Icon glyph={icon} size={22} color={color} isBold={isDownloaded} />}
			onPress={onPress}
			onLongPress={onPress}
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

type PartRowProps = { title: Title; groupId: number; part: TitlePart; status: PartStatus };

/** An episode opens its menu. A track has no actions of its own. */
export function PartRow({ title, groupId, part, status }: PartRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { id, number, monitored, durationSeconds } = part;
	const name = part.title || t("title.untitled");
	if (monitored === null) {
		const length = durationSeconds ? formatTrackLength(durationSeconds) : null;
		return <StatusRow number={number} name={name} status={status} note={length} />;
	}
	const scopeLabel = formatEpisodeCode(groupId, Number(number));
	const scope = { type: "part", titleId: title.remoteId, partId: id } as const;
	return (
		<StatusRow
			number={number}
			name={name}
			status={status}
			note={monitored ? null : t("title.notMonitored")}
			onPress={() =>
				openSheet(
					<ScopeMenuSheet
						target={{ title, scope, scopeLabel, monitored }}
						heading={joinLabels(scopeLabel, name)}
					/>,
				)
			}
		/>
	);
}

const styles = StyleSheet.create({ number: { minWidth: 18 } });
