import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { PosterTile } from "~/components/poster-tile";
import { formatBytes, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { shortenNames } from "~/models/instances/short-names";
import {
	type LibraryEntry,
	type LibraryFilter,
	listMatchingCopies,
} from "~/models/library/library";
import { Icon } from "~/primitives/icon";
import { MonitoredIcon, SuccessIcon, UnmonitoredIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

const MAX_CHIP_COUNT = 3;

type LibraryTileProps = {
	entry: LibraryEntry;
	filter: LibraryFilter;
	instances: Instance[];
	/** Undefined outside selection mode. */
	isSelected: boolean | undefined;
	onPress(entry: LibraryEntry): void;
	onLongPress(entry: LibraryEntry): void;
};

function InstanceBadge({ label }: { label: string | undefined }) {
	return (
		<View testID="instance-chip" style={styles.chip}>
			<Text variant="badge" color="onArtwork" numberOfLines={1} maxFontSizeMultiplier={1.2}>
				{label}
			</Text>
		</View>
	);
}

function InstanceBadges({ instances }: { instances: Instance[] }) {
	const labels = shortenNames(instances.map(({ name }) => name));
	const namedCount = instances.length > MAX_CHIP_COUNT ? MAX_CHIP_COUNT - 1 : instances.length;
	return (
		<View style={styles.chips}>
			{instances.slice(0, namedCount).map(({ id }, index) => (
				<InstanceBadge key={id} label={labels[index]} />
			))}
			{instances.length > namedCount && (
				<InstanceBadge label={`+${instances.length - namedCount}`} />
			)}
		</View>
	);
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
	return (
		<View style={styles.selection(isSelected)}>
			<View style={styles.selectionMark}>
				{isSelected && <Icon glyph={SuccessIcon} size={24} color="onArtwork" isBold />}
			</View>
		</View>
	);
}

export function LibraryTile({
	entry,
	filter,
	instances,
	isSelected,
	onPress,
	onLongPress,
}: LibraryTileProps) {
	const { t } = useTranslation();
	const copies = listMatchingCopies(entry, filter);
	const { instanceId, title, poster, year, kind, sizeBytes } = copies[0] ?? entry.copies[0];
	const isMonitored = copies.some((copy) => copy.monitored);
	const missingLabel = copies.some((copy) => copy.isMissing) && t("library.status.missing");
	const sharingInstances =
		entry.copies.length > 1
			? instances.filter(({ id }) => entry.copies.some((copy) => copy.instanceId === id))
			: [];
	const labels = joinLabels(
		kind === "audiobook" && t("library.audiobook"),
		kind === "artist" && t("library.artist"),
		!(kind === "audiobook" && missingLabel) && year,
		kind === "artist" && !missingLabel && sizeBytes > 0 && formatBytes(sizeBytes),
	);
	const monitoredLabel = t(isMonitored ? "title.monitored" : "title.notMonitored");
	return (
		<PosterTile
			testID="library-tile"
			role={isSelected === undefined ? "button" : "checkbox"}
			aria-checked={isSelected}
			aria-label={[
				title,
				labels,
				monitoredLabel,
				missingLabel,
				...sharingInstances.map(({ name }) => name),
			]
				.filter(Boolean)
				.join(", ")}
			instanceId={instanceId}
			location={poster}
			title={title}
			aspectRatio={getPosterAspectRatio(kind)}
			caption={
				missingLabel ? (
					<>
						{labels && `${labels} · `}
						<Text variant="caption" color="warning">
							{missingLabel}
						</Text>
					</>
				) : (
					labels
				)
			}
			onPress={() => onPress(entry)}
			onLongPress={() => onLongPress(entry)}
		>
			{isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
			{sharingInstances.length > 0 && <InstanceBadges instances={sharingInstances} />}
			<View style={styles.monitoredBadge}>
				<Icon
					glyph={isMonitored ? MonitoredIcon : UnmonitoredIcon}
					size={14}
					color="onArtwork"
					isBold={isMonitored}
				/>
			</View>
		</PosterTile>
	);
}

const styles = StyleSheet.create((theme) => ({
	chips: {
		position: "absolute",
		top: 4,
		left: 4,
		right: 28,
		flexDirection: "row",
		flexWrap: "wrap",
		gap: 2,
	},
	chip: {
		maxWidth: "100%",
		paddingHorizontal: 4,
		paddingVertical: 3.5,
		borderRadius: 6,
		backgroundColor: theme.colors.artworkScrim,
	},
	monitoredBadge: {
		position: "absolute",
		top: 4,
		right: 4,
		padding: 4,
		borderRadius: 6,
		backgroundColor: theme.colors.artworkScrim,
	},
	selection: (isSelected: boolean) => ({
		position: "absolute",
		inset: 0,
		alignItems: "flex-end",
		justifyContent: "flex-end",
		padding: 4,
		borderWidth: 3,
		borderRadius: theme.radius.control,
		borderColor: isSelected ? theme.colors.primary : "transparent",
		backgroundColor: isSelected ? theme.colors.scrim : "transparent",
	}),
	selectionMark: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 2,
		borderRadius: theme.radius.full,
		borderColor: theme.colors.onArtwork,
		backgroundColor: theme.colors.artworkScrim,
	},
}));
