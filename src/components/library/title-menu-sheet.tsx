import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Title } from "~/models/library/title";
import { DeleteIcon, EditIcon } from "~/primitives/icons";
import { type MenuAction, MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useInstance } from "~/state/instances";
import { DeleteTitleSheet } from "./delete-title-sheet";
import { EditTitleSheet } from "./edit-title-sheet";
import { getTitleHeading } from "./title-heading";
import { getTitleTarget, useScopeActions } from "./use-scope-actions";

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
	const name = useInstance(title.instanceId)?.name;
	const disabledReason = useWriteDisabledReason(title.instanceId);
	const scopeActions = useScopeActions(getTitleTarget(title));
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
				extraAction,
				{
					label: t("title.delete.fromInstance", { name }),
					icon: DeleteIcon,
					isDestructive: true,
					disabledReason,
					onPress: () => openSheet(<DeleteTitleSheet title={title} onDelete={onDelete} />),
				},
			]}
		/>
	);
}
