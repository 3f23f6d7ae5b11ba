import { useTranslation } from "react-i18next";
import { formatBytes } from "~/i18n/format";
import type { RootFolder } from "~/models/library/lookup";
import { SelectRow } from "~/primitives/select-row";

type RootFolderSelectRowProps = {
	rootFolders: RootFolder[];
	selectedPath: string;
	onSelect(path: string): void;
};

export function RootFolderSelectRow({
	rootFolders,
	selectedPath,
	onSelect,
}: RootFolderSelectRowProps) {
	const { t } = useTranslation();
	return (
		<SelectRow
			title={t("title.edit.rootFolder")}
			options={rootFolders.map(({ path, freeBytes }) => ({
				value: path,
				label: path,
				description:
					freeBytes === null
						? undefined
						: t("title.edit.freeSpace", { size: formatBytes(freeBytes) }),
			}))}
			selectedValue={selectedPath}
			onSelect={onSelect}
		/>
	);
}
