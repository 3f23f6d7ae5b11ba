import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { formatBytes, joinLabels } from "~/i18n/format";
import { sumFileSizes } from "~/models/library/library-file";
import type { MediaFile } from "~/models/library/title";
import { Badge } from "~/primitives/badge";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ArrowUpIcon, ChevronRightIcon, SuccessIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { getFileItemKey } from "~/queries/library/file-writes";
import { getFilesQuery } from "~/queries/library/files";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import type { ActionTarget } from "../use-scope-actions";
import { FileSheet } from "./file-sheet";
import { formatScore, listMediaLabels } from "./media-text";

type FileCardProps = {
	/** A movie, a book or an episode that has a file. */
	target: ActionTarget;
	/** What the saved title says about its files. It is shown until, or unless, the files are read. */
	savedFiles: MediaFile[];
};

/** The quality and the streams of what is on disk. It opens the file's details. */
export function FileCard({ target, savedFiles }: FileCardProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { instanceId, kind } = target.title;
	const query = getFilesQuery(useRuntime(), instanceId, target.scope);
	const { data: files, result } = useInstanceQuery({ ...query, subscribed: useIsFocused() });
	if (files?.length === 0) return null;

	const [file] = files ?? [];
	const shownFiles = files ?? savedFiles;
	const labels = file ? listMediaLabels(file) : [];
	const cutoffLabel =
		file &&
		kind !== "audiobook" &&
		t(file.isCutoffUnmet ? "files.belowCutoff" : "files.meetsCutoff");
	return (
		<Card
			testID="file-card"
			onPress={() => openSheet(<FileSheet target={target} />)}
			style={styles.card}
		>
			<View style={styles.heading}>
				<Icon
					glyph={file?.isCutoffUnmet ? ArrowUpIcon : SuccessIcon}
					size={22}
					color={file?.isCutoffUnmet ? "progress" : "success"}
					isBold
				/>
				<View style={styles.text}>
					<Text variant="rowTitle">
						{joinLabels(t("title.status.downloaded"), shownFiles[0]?.quality)}
					</Text>
					<Text variant="caption" color="secondary" isTabular>
						{joinLabels(
							shownFiles.length > 1 && t("files.fileCount", { count: shownFiles.length }),
							formatBytes(sumFileSizes(shownFiles)),
							file?.score && formatScore(file.score),
							cutoffLabel,
						)}
					</Text>
				</View>
				{file && (
					<UnconfirmedBadge
						queryKey={query.queryKey}
						itemKey={getFileItemKey(instanceId, file.id)}
					/>
				)}
				<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
			</View>
			{labels.length > 0 && (
				<View style={styles.labels}>
					{labels.map((label) => (
						<Badge key={label} label={label} />
					))}
				</View>
			)}
			{result.isPending && kind !== "audiobook" && <SkeletonLine variant="label" width="70%" />}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 10 },
	heading: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1, gap: 1 },
	labels: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
