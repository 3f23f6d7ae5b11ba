import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AddTitleSheet } from "~/components/library/add-title";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { openTitle } from "~/components/navigation/title-links";
import { Poster } from "~/components/poster";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import type { LookupResult } from "~/models/library/lookup";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { SuccessIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { Pressable } from "~/primitives/pressable";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { getAddItemKey } from "~/queries/library/add-writes";
import { createQueryKey } from "~/queries/query-keys";

const POSTER_WIDTH = 44;

export function ResultRow({
	result,
	instanceName,
}: {
	result: LookupResult;
	instanceName: string;
}) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { instanceId, kind, title, poster, libraryId } = result;
	const disabledReason = useWriteDisabledReason(instanceId);
	const openAddSheet = () => openSheet(<AddTitleSheet {...result} result={result} />);
	const hasLargeText = useHasLargeText();
	const libraryMark = libraryId !== null && (
		<View style={styles.mark}>
			<Icon glyph={SuccessIcon} size={16} color="success" isBold />
			<Text variant="caption" color="success">
				{t("search.inLibrary")}
			</Text>
		</View>
	);
	const addButton = libraryId === null && (
		<Button
			label={t("search.add")}
			aria-label={t("search.addLabel", { title, name: instanceName })}
			variant="secondary"
			isCompact
			disabled={disabledReason !== null}
			onPress={openAddSheet}
		/>
	);
	return (
		<ListRow trailing={addButton}>
			<Pressable
				onPress={libraryId ? () => openTitle(instanceId, libraryId) : openAddSheet}
				style={styles.content}
			>
				<Poster
					instanceId={instanceId}
					location={poster}
					title={title}
					width={POSTER_WIDTH}
					aspectRatio={getPosterAspectRatio(kind)}
				/>
				<View style={styles.text}>
					<Text variant="rowTitle" numberOfLines={2}>
						{title}
					</Text>
					<Text variant="caption" color="secondary" numberOfLines={2}>
						{joinLabels(result.year, result.credit)}
					</Text>
					{hasLargeText && libraryMark}
					<View style={styles.badge}>
						<UnconfirmedBadge
							queryKey={createQueryKey(instanceId, "lookup")}
							itemKey={getAddItemKey(result)}
						/>
					</View>
				</View>
				{!hasLargeText && libraryMark}
			</Pressable>
		</ListRow>
	);
}

export function ResultRowSkeleton() {
	return (
		<ListRow lineGap={2} leading={<Skeleton width={POSTER_WIDTH} height={POSTER_WIDTH * 1.5} />}>
			<SkeletonLine variant="rowTitle" width="55%" />
			<SkeletonLine variant="caption" width="30%" />
		</ListRow>
	);
}

const styles = StyleSheet.create({
	content: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1, gap: 2 },
	badge: { alignItems: "flex-start" },
	mark: { flexDirection: "row", alignItems: "center", gap: 4 },
});
