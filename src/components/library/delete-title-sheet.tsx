import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "~/i18n/format";
import type { Title } from "~/models/library/title";
import { ChoiceRow } from "~/primitives/choice-row";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { deleteTitle } from "~/queries/library/title-writes";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstance } from "~/state/instances";
import { TitleThumbnail } from "./title-heading";
import { getWriteScope } from "./use-scope-actions";

type DeleteTitleSheetProps = { title: Title; onDelete?(): void };

function useDeleteTitle({
	title,
	onDelete,
}: DeleteTitleSheetProps): (deleteFiles: boolean) => void {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const name = useInstance(title.instanceId)?.name;
	const { mutate } = useMutation({
		scope: getWriteScope(title),
		mutationFn: (deleteFiles: boolean) => deleteTitle(runtime, title, { deleteFiles }),
		onSuccess: (_result, deleteFiles) =>
			showToast({
				title: t("title.delete.done", { title: title.title, name }),
				message: title.hasFile
					? t(deleteFiles ? "title.delete.filesDeleted" : "title.delete.filesKept")
					: undefined,
			}),
	});
	return (deleteFiles) => {
		mutate(deleteFiles);
		onDelete?.();
	};
}

function DeleteFilesSheet(props: DeleteTitleSheetProps) {
	const { t } = useTranslation();
	const { title } = props;
	const name = useInstance(title.instanceId)?.name;
	const startDeletion = useDeleteTitle(props);
	return (
		<ConfirmSheet
			title={t("title.delete.filesQuestion", { title: title.title })}
			subtitle={t("title.delete.filesSize", { size: formatBytes(title.sizeBytes) })}
			leading={<TitleThumbnail title={title} />}
			confirmLabel={t("title.delete.confirmFiles")}
			onConfirm={() => startDeletion(true)}
		>
			<Notice
				tone="error"
				title={t("title.delete.irreversible")}
				message={t("title.delete.filesWarning", { name })}
			/>
		</ConfirmSheet>
	);
}

/** Deleting the files takes a second confirmation. */
export function DeleteTitleSheet(props: DeleteTitleSheetProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { title } = props;
	const name = useInstance(title.instanceId)?.name;
	const startDeletion = useDeleteTitle(props);
	const [deleteFiles, setDeleteFiles] = useState(false);
	return (
		<ConfirmSheet
			title={t("title.delete.question", { title: title.title })}
			subtitle={name}
			leading={<TitleThumbnail title={title} />}
			message={t("title.delete.message", { name })}
			confirmLabel={deleteFiles ? t("title.delete.next") : t("title.delete.fromInstance", { name })}
			onConfirm={() =>
				deleteFiles ? openSheet(<DeleteFilesSheet {...props} />) : startDeletion(false)
			}
		>
			{title.hasFile && (
				<RowGroup>
					<ChoiceRow
						role="checkbox"
						title={t("title.delete.filesOption")}
						subtitle={t("title.delete.filesSize", { size: formatBytes(title.sizeBytes) })}
						isSelected={deleteFiles}
						onPress={() => setDeleteFiles(!deleteFiles)}
					/>
				</RowGroup>
			)}
		</ConfirmSheet>
	);
}
