import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Title } from "~/models/library/title";
import { DeleteIcon, DocumentIcon, EditIcon, RefreshIcon, ScanIcon } from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { runTitleCommandWrite } from "~/queries/library/file-writes";
import { useWrite } from "~/queries/use-write";
import { useInstance } from "~/state/instances";
import { DeleteTitleSheet } from "./delete-title-sheet";
import { EditTitleSheet } from "./edit-title";
import { RenameSheet } from "./rename-sheet";
import { getTitleHeading } from "./title-heading";
import { getTitleTarget, useScopeActions } from "./use-scope-actions";

const COMMAND_ICONS = { refresh: RefreshIcon, rescan: ScanIcon };

type TitleMenuSheetProps = {
	title: Title;
	/** An action of the screen that opened the menu. */
	extraAction?: MenuAction;
	/** Runs when the user has confirmed the deletion. */
	onDelete?(): void;
};

/** Everything that can be done with one title on one instance. */
export function TitleMenuSheet({ title, extraAction, onDelete }: TitleMenuSheetProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const instance = useInstance(title.instanceId);
	const name = instance?.name ?? "";
	const commandWrite = useWrite(runTitleCommandWrite);
	const disabledReason = useWriteDisabledReason(title.instanceId);
	const scopeActions = useScopeActions(getTitleTarget(title));

	function createCommandAction(command: keyof typeof COMMAND_ICONS): MenuAction {
		return {
			label: t(`title.command.${command}.label`),
			icon: COMMAND_ICONS[command],
			disabledReason,
			onPress() {
				showToast({ tone: "progress", title: t(`title.command.${command}.started`, { name }) });
				commandWrite.send({ title, command, name });
			},
		};
	}

	return (
		<MenuSheet
			{...getTitleHeading(title, name)}
			actions={[
				...scopeActions,
				{
					label: t("common.edit"),
					icon: EditIcon,
					disabledReason,
					onPress: () => openSheet(<EditTitleSheet title={title} />),
				},
				createCommandAction("refresh"),
				createCommandAction("rescan"),
				title.hasFile &&
					instance && {
						label: t("files.rename.action"),
						icon: DocumentIcon,
						disabledReason,
						onPress: () => openSheet(<RenameSheet title={title} instance={instance} />),
					},
				extraAction,
				{
					label: t("title.delete.fromInstance", { name }),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason,
					onPress: () => openSheet(<DeleteTitleSheet titles={[title]} onDelete={onDelete} />),
				},
			]}
		/>
	);
}
