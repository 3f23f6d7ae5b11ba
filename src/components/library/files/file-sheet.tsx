import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import { formatDate } from "~/i18n/format-date";
import type { LibraryFile } from "~/models/library/library-file";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { getFilesQuery } from "~/queries/library/files";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstance } from "~/state/instances";
import { ActionButton } from "../action-button";
import { TitleThumbnail } from "../title-heading";
import type { ActionTarget } from "../use-scope-actions";
import { formatAudio, formatLanguageNames, formatScore, listDynamicRanges } from "./media-text";
import { useFileActions } from "./use-file-actions";

function Field({ name, value }: { name: string; value: string }) {
	const isStacked = useHasLargeText();
	return (
		<View style={styles.field}>
			<Text color="secondary" style={styles.fieldName(isStacked)}>
				{name}
			</Text>
			<Text selectable style={styles.fieldValue}>
				{value}
			</Text>
		</View>
	);
}

type FileDetailsProps = { target: ActionTarget; file: LibraryFile; fileCount: number };

function FileDetails({ target, file, fileCount }: FileDetailsProps) {
	const { t } = useTranslation();
	const { replaceAction, deleteAction } = useFileActions(target, fileCount, file.id);
	const valuesByField = [
		["quality", joinLabels(file.quality, file.isCutoffUnmet && t("files.belowCutoff"))],
		["size", formatBytes(file.sizeBytes)],
		["video", joinLabels(file.videoCodec, file.resolution, ...listDynamicRanges(file))],
		["audio", joinLabels(formatAudio(file), ...file.audioDetails)],
		["languages", formatLanguageNames(file.audioLanguages)],
		["subtitles", formatLanguageNames(file.subtitleLanguages)],
		["releaseGroup", file.releaseGroup],
		[
			"customFormats",
			joinLabels(file.customFormats.join(", "), file.score && formatScore(file.score)),
		],
		["added", file.addedAt && formatDate(file.addedAt)],
		["path", file.path],
	] as const;
	const disabledReason = (replaceAction ?? deleteAction)?.disabledReason;
	return (
		<>
			<RowGroup footnote={disabledReason}>
				{valuesByField.map(
					([field, value]) =>
						value && <Field key={field} name={t(`files.field.${field}`)} value={value} />,
				)}
			</RowGroup>
			<View style={styles.buttons}>
				{replaceAction && <ActionButton action={replaceAction} style={styles.button} />}
				{deleteAction && <ActionButton action={deleteAction} style={styles.button} />}
			</View>
		</>
	);
}

type FileSheetProps = {
	target: ActionTarget;
	/** Selects one of the target's files. Without it, several files are listed. */
	isSelected?(file: LibraryFile): boolean;
};

/** Everything that the manager knows about a file, with Replace and Delete. */
export function FileSheet({ target, isSelected = () => true }: FileSheetProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { title, scope, scopeLabel } = target;
	const name = useInstance(title.instanceId)?.name;
	const { data, result } = useInstanceQuery(getFilesQuery(useRuntime(), title.instanceId, scope));
	const files = data?.filter(isSelected) ?? [];
	const [firstFile] = files;
	return (
		<Sheet
			title={t("title.files", { count: Math.max(1, files.length) })}
			subtitle={joinLabels(title.title, scopeLabel, name)}
			leading={<TitleThumbnail title={title} />}
		>
			{result.error && (
				<QueryFailureNotice error={result.error} instanceName={name} onRetry={result.refetch} />
			)}
			{result.isPending && <Skeleton height={320} radius={16} />}
			{result.isSuccess && !firstFile && <Text color="secondary">{t("files.gone", { name })}</Text>}
			{firstFile && files.length === 1 && (
				<FileDetails target={target} file={firstFile} fileCount={data?.length ?? 1} />
			)}
			{files.length > 1 && (
				<RowGroup>
					{files.map(({ id, name: fileName, sizeBytes }) => (
						<Row
							key={id}
							title={formatReleaseName(fileName)}
							value={formatBytes(sizeBytes)}
							onPress={() =>
								openSheet(<FileSheet target={target} isSelected={(file) => file.id === id} />)
							}
						/>
					))}
				</RowGroup>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	field: { flexDirection: "row", flexWrap: "wrap", columnGap: 12, paddingVertical: 9 },
	fieldName: (isStacked: boolean) => ({ minWidth: isStacked ? "100%" : 104 }),
	fieldValue: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1 },
});
