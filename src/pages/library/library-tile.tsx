import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { PosterTile } from "~/components/poster-tile";
import { formatBytes, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { shortenNames } from "~/models/instances/short-names";
import { Icon } from "~/primitives/icon";
import { DownloadIcon, SuccessIcon, UnmonitoredIcon, WarningIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import {
	describeException,
	describeKind,
	describeSortValue,
	type EntryViewProps,
	EXCEPTION_COLORS,
	getEntryDisplay,
} from "./entry-text";
import { useUnconfirmedLabel } from "./use-unconfirmed-label";

const MAX_CHIP_COUNT = 3;

const EXCEPTION_ICONS = {
	downloading: DownloadIcon,
	missing: WarningIcon,
	unmonitored: UnmonitoredIcon,
	unreleased: undefined,
	cutoffUnmet: undefined,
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

export function LibraryTile(props: EntryViewProps) {
	const { entry, sortField, downloadPercent, isSelected, onPress, onLongPress } = props;
	const { copies, title, sharingInstances, exception } = getEntryDisplay(props);
	const exceptionIcon = exception && EXCEPTION_ICONS[exception.type];
	const exceptionLabel = exceptionIcon && describeException(exception, copies, sharingInstances);
	const sortValue = describeSortValue(sortField, title, copies);
	const labels =
		sortValue ??
		joinLabels(
			describeKind(title),
			title.year,
			title.kind === "artist" && title.sizeBytes > 0 && formatBytes(title.sizeBytes),
		);
	const unconfirmedLabel = useUnconfirmedLabel(entry.copies);
	// The caption has one line. The sorted value replaces the exception's name, whose badge still shows.
	const stateCaption = unconfirmedLabel ?? (sortValue === null && exceptionLabel);
	const stateColor = exception && !unconfirmedLabel ? EXCEPTION_COLORS[exception.type] : "warning";
	return (
		<PosterTile
			testID="library-tile"
			role={isSelected === undefined ? "button" : "checkbox"}
			aria-checked={isSelected}
			aria-label={[
				title.title,
				labels,
				exceptionLabel,
				unconfirmedLabel,
				...sharingInstances.map(({ name }) => name),
			]
				.filter(Boolean)
				.join(", ")}
			instanceId={title.instanceId}
			location={title.poster}
			title={title.title}
			aspectRatio={getPosterAspectRatio(title.kind)}
			caption={
				stateCaption ? (
					<Text variant="caption" color={stateColor}>
						{stateCaption}
					</Text>
				) : (
					labels
				)
			}
			onPress={() => onPress(entry)}
			onLongPress={() => onLongPress(entry)}
		>
			{isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
			{sharingInstances.length > 0 && <InstanceBadges instances={sharingInstances} />}
			{exceptionIcon && (
				<View testID="exception-badge" style={styles.exceptionBadge}>
					<Icon
						glyph={exceptionIcon}
						size={14}
						color="onArtwork"
						isBold={exception.type !== "unmonitored"}
					/>
				</View>
			)}
			{downloadPercent !== undefined && isSelected === undefined && (
				<View style={styles.progress}>
					<ProgressBar percent={downloadPercent} color="onArtwork" />
				</View>
			)}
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
	progress: {
		position: "absolute",
		right: 0,
		bottom: 0,
		left: 0,
		padding: 6,
		backgroundColor: theme.colors.artworkScrim,
	},
	exceptionBadge: {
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
