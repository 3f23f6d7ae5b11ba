import { joinLabels } from "~/i18n/format";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useInstance } from "~/state/instances";
import { useFileActions } from "./files/use-file-actions";
import { TitleThumbnail } from "./title-heading";
import { type ActionTarget, useScopeActions } from "./use-scope-actions";

type ScopeMenuSheetProps = { target: ActionTarget; heading: string; fileCount: number };

/** The menu of a season, an album or an episode. */
export function ScopeMenuSheet({ target, heading, fileCount }: ScopeMenuSheetProps) {
	const actions = useScopeActions(target);
	const { replaceAction, deleteAction } = useFileActions(target, fileCount);
	const instance = useInstance(target.title.instanceId);
	return (
		<MenuSheet
			title={heading}
			subtitle={joinLabels(target.title.title, instance?.name)}
			leading={<TitleThumbnail title={target.title} />}
			actions={[...actions, replaceAction, deleteAction]}
		/>
	);
}
