import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { QueryFailureNotice } from "~/components/query-failure-notice";
import { formatBytes } from "~/i18n/format";
import { getCommonValue } from "~/models/common-value";
import type { Instance } from "~/models/instances/instance";
import { sumFileSizes } from "~/models/library/library-file";
import type { Title } from "~/models/library/title";
import { isSamePath } from "~/models/library/title-changes";
import type { TitleDraft } from "~/models/library/title-draft";
import { ChoiceRow } from "~/primitives/choice-row";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { getRootFoldersQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { RootFolderSelectRow } from "../root-folder-select-row";

type RootFolderRowsProps = {
	instance: Instance;
	titles: Title[];
	draft: TitleDraft;
	onChange(fields: Partial<TitleDraft>): void;
};

/** The root folder and, once it is changed, whether the files move with it. */
export function RootFolderRows({ instance, titles, draft, onChange }: RootFolderRowsProps) {
	const { t } = useTranslation();
	const { name } = instance;
	const {
		data: rootFolders = [],
		error,
		refetch,
	} = useQuery(getRootFoldersQuery(useRuntime(), instance.id));
	if (error) return <QueryFailureNotice error={error} instanceName={name} onRetry={refetch} />;
	if (rootFolders.length === 0) return null;

	const currentPath = getCommonValue(titles.map(({ rootFolderPath }) => rootFolderPath)) ?? null;
	const shownPath = draft.rootFolderPath ?? currentPath;
	const selectedRootFolder = rootFolders.find(({ path }) => isSamePath(path, shownPath));
	const isChanged = draft.rootFolderPath !== undefined;
	const movedBytes = sumFileSizes(
		titles.filter(({ rootFolderPath }) => !isSamePath(rootFolderPath, shownPath)),
	);
	const freeBytes = selectedRootFolder?.freeBytes ?? Number.POSITIVE_INFINITY;
	return (
		<>
			<RowGroup>
				<RootFolderSelectRow
					rootFolders={rootFolders}
					selectedPath={selectedRootFolder?.path ?? ""}
					onSelect={(path) =>
						onChange({ rootFolderPath: isSamePath(path, currentPath) ? undefined : path })
					}
				/>
				{isChanged && (
					<ChoiceRow
						role="checkbox"
						title={t("title.edit.moveFiles")}
						subtitle={t("title.edit.moveFilesNote", { size: formatBytes(movedBytes), name })}
						isSelected={draft.moveFiles}
						onPress={() => onChange({ moveFiles: !draft.moveFiles })}
					/>
				)}
			</RowGroup>
			{isChanged && !draft.moveFiles && movedBytes > 0 && (
				<Notice tone="warning" message={t("title.edit.withoutMove", { name })} />
			)}
			{isChanged && draft.moveFiles && movedBytes > freeBytes && (
				<Notice tone="warning" message={t("title.edit.notEnoughSpace")} />
			)}
		</>
	);
}
