import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { DeleteIcon, ReplaceIcon } from "~/primitives/icons";
import type { MenuAction } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useManagerCapabilities } from "~/queries/library/capabilities";
import { DeleteFilesSheet } from "../delete-files-sheet";
import { ReplaceSheet } from "../replace-sheet";
import type { ActionTarget } from "../use-scope-actions";

/** An action is null when it does not apply to the target, or when its manager lacks it. */
type FileActions = { replaceAction: MenuAction | null; deleteAction: MenuAction | null };

/** One release produces a movie, an episode or an album. A season can come from many. */
function isReplaceable({ title: { kind }, scope: { type } }: ActionTarget): boolean {
	return (
		kind === "movie" ||
		(kind === "series" && type === "part") ||
		(kind === "artist" && type === "group")
	);
}

/** `fileId` limits the actions to one of the target's `fileCount` files. */
export function useFileActions(
	target: ActionTarget,
	fileCount: number,
	fileId?: number,
): FileActions {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { instanceId } = target.title;
	const disabledReason = useWriteDisabledReason(instanceId);
	const capabilities = useManagerCapabilities(instanceId);
	if (fileCount === 0 || !capabilities) return { replaceAction: null, deleteAction: null };

	const sheetProps = { instanceId, scope: target.scope, scopeLabel: target.scopeLabel };
	const isOneOfSeveral = fileId !== undefined && fileCount > 1;
	const replaceAction = {
		label: t("files.replace.action"),
		description: t("files.replace.description"),
		icon: ReplaceIcon,
		disabledReason,
		onPress: () => openSheet(<ReplaceSheet {...sheetProps} />),
	};
	const deleteAction = {
		label: t("files.delete.action", { count: isOneOfSeveral ? 1 : fileCount }),
		icon: DeleteIcon,
		isDestructive: true,
		disabledReason,
		onPress: () => openSheet(<DeleteFilesSheet {...sheetProps} fileId={fileId} />),
	};
	const canReplace = capabilities.canReplaceFiles && isReplaceable(target) && !isOneOfSeveral;
	return {
		replaceAction: canReplace ? replaceAction : null,
		deleteAction: capabilities.canDeleteFiles ? deleteAction : null,
	};
}
