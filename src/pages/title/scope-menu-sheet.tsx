import { TitleThumbnail } from "~/components/library/title-heading";
import { type ActionTarget, useScopeActions } from "~/components/library/use-scope-actions";
import { joinLabels } from "~/i18n/format";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useInstance } from "~/state/instances";

/** The menu of a season, an album or an episode. */
export function ScopeMenuSheet({ target, heading }: { target: ActionTarget; heading: string }) {
	const actions = useScopeActions(target);
	const instance = useInstance(target.title.instanceId);
	return (
		<MenuSheet
			title={heading}
			subtitle={joinLabels(target.title.title, instance?.name)}
			leading={<TitleThumbnail title={target.title} />}
			actions={actions}
		/>
	);
}
