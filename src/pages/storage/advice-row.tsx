import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { formatBytes } from "~/i18n/format";
import { joinNames } from "~/i18n/join-names";
import type { StorageEntry, StorageListName } from "~/models/storage/storage-lists";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { AddIcon, ChevronRightIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { Spinner } from "~/primitives/spinner";
import { Text } from "~/primitives/text";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { type InstanceLoadState, isInstancePending } from "~/queries/use-instance-queries";
import { useMissingService } from "./use-missing-service";

const STACK_WIDTH = 56;
const POSTER_WIDTH = 30;
const POSTER_OFFSET = 13;
const MAX_POSTER_COUNT = 3;

export function openStorageList(list: StorageListName): void {
	router.push({ pathname: "/storage/[list]", params: { list } });
}

function PosterStack({ entries, icon }: { entries: StorageEntry[]; icon: IconGlyph }) {
	const shownEntries = entries.slice(0, MAX_POSTER_COUNT);
	if (shownEntries.length === 0) {
		return (
			<View style={[styles.stack, styles.iconTile]}>
				<Icon glyph={icon} size={22} color="secondary" />
			</View>
		);
	}
	return (
		<View aria-hidden style={styles.stack}>
			{shownEntries.reverse().map(({ key, title }, index) => (
				<View key={key} style={styles.poster(index > 0)}>
					<Poster
						instanceId={title.instanceId}
						location={title.poster}
						title={title.title}
						width={POSTER_WIDTH}
					/>
				</View>
			))}
		</View>
	);
}

type AdviceRowProps = {
	list: StorageListName;
	/** Shown while the list has no posters. */
	icon: IconGlyph;
	entries?: StorageEntry[];
	sizeBytes: number;
	/** Null when the list is empty. */
	summary: string | null;
	states: InstanceLoadState[];
};

/** One list's size. It calls a list empty only when every source in `states` has been read. */
export function AdviceRow({
	list,
	icon,
	entries = [],
	sizeBytes,
	summary,
	states,
}: AdviceRowProps) {
	const { t } = useTranslation();
	const missingService = useMissingService(list);
	const isSizeBelowTitle = useIsNarrow();
	const title = t(`storage.list.${list}.title`);
	if (missingService) {
		return (
			<Row
				title={title}
				subtitle={missingService.message}
				leading={<PosterStack entries={[]} icon={icon} />}
				trailing={<Icon glyph={AddIcon} size={20} color="secondary" />}
				onPress={() => router.push({ pathname: "/connect", params: { type: missingService.type } })}
			/>
		);
	}
	const joinInstances = (selected: InstanceLoadState[]) =>
		joinNames([...new Set(selected.map(({ instance }) => instance.name))]);
	const failedStates = states.filter(({ failure }) => failure);
	const pendingStates = states.filter(isInstancePending);
	let emptyText = t("storage.list.none");
	if (pendingStates.length > 0)
		emptyText = t("common.waitingFor", { names: joinInstances(pendingStates) });
	if (failedStates.length > 0)
		emptyText = t("storage.list.incomplete", { names: joinInstances(failedStates) });
	const size = sizeBytes > 0 && t("storage.upToShort", { size: formatBytes(sizeBytes) });
	return (
		<Row
			title={title}
			subtitle={isSizeBelowTitle && size ? `${size}\n${summary}` : (summary ?? emptyText)}
			leading={<PosterStack entries={entries} icon={icon} />}
			trailing={
				<View style={styles.trailing}>
					{size && !isSizeBelowTitle && (
						<Text variant="rowTitle" isTabular>
							{size}
						</Text>
					)}
					{!summary && pendingStates.length > 0 && <Spinner />}
					<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
				</View>
			}
			onPress={() => openStorageList(list)}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	stack: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		width: STACK_WIDTH,
		height: POSTER_WIDTH * 1.5,
	},
	iconTile: { borderRadius: theme.radius.control, backgroundColor: theme.colors.fill },
	poster: (overlapsPrevious: boolean) => ({
		marginLeft: overlapsPrevious ? POSTER_OFFSET - POSTER_WIDTH : 0,
	}),
	trailing: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
