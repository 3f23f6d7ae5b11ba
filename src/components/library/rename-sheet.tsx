import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AllClear } from "~/components/empty-state";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { formatReleaseName, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { FileRename } from "~/models/library/library-file";
import type { Title } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { renameFilesWrite } from "~/queries/library/file-writes";
import { getRenamesQuery } from "~/queries/library/files";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { TitleThumbnail } from "./title-heading";

/** The sheet is not virtualized. */
const MAX_PREVIEW_COUNT = 50;

function RenameRow({ rename: { currentPath, newPath } }: { rename: FileRename }) {
	const { t } = useTranslation();
	return (
		<View style={styles.row}>
			<Text variant="caption" color="secondary">
				{t("files.rename.from", { path: formatReleaseName(currentPath) })}
			</Text>
			<Text variant="label">{formatReleaseName(newPath)}</Text>
		</View>
	);
}

/** Shows the names that the manager's naming format gives, and renames the files on confirmation. */
export function RenameSheet({ title, instance }: { title: Title; instance: Instance }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { send } = useWrite(renameFilesWrite);
	const { data: renames, result } = useInstanceQuery(getRenamesQuery(useRuntime(), title));
	const { name } = instance;
	const count = renames?.length ?? 0;
	const hiddenCount = count - MAX_PREVIEW_COUNT;

	function startRename(): void {
		closeSheet();
		send({ title, renames: renames ?? [] });
	}

	return (
		<Sheet
			title={t("files.rename.action")}
			subtitle={joinLabels(title.title, name)}
			leading={<TitleThumbnail title={title} />}
		>
			{result.error && (
				<QueryFailureNotice error={result.error} instanceName={name} onRetry={result.refetch} />
			)}
			{result.isPending && <Skeleton height={140} radius={16} />}
			{renames?.length === 0 && (
				<AllClear states={[{ instance, failure: null, updatedAt: result.dataUpdatedAt }]} isInline>
					<Notice tone="success" message={t("files.rename.none", { name })} />
				</AllClear>
			)}
			{count > 0 && (
				<>
					<Button label={t("files.rename.confirm", { count })} onPress={startRename} />
					<RowGroup
						footnote={hiddenCount > 0 ? t("files.moreNames", { count: hiddenCount }) : null}
					>
						{renames?.slice(0, MAX_PREVIEW_COUNT).map((rename) => (
							<RenameRow key={rename.fileId} rename={rename} />
						))}
					</RowGroup>
				</>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: 10 } });
