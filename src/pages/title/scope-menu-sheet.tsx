import { TitleThumbnail } from "~/components/title-actions/title-heading";
import { type ActionTarget, useScopeActions } from "~/components/title-actions/use-scope-actions";
import { joinFacts } from "~/i18n/format";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useInstance } from "~/state/instances";

/** The menu of a season, an album or an episode. */
export function ScopeMenuSheet({ target, heading }: { target: ActionTarget; heading: string }) {
	const actions = useScopeActions(target);
	const instance = useInstance(target.title.instanceId);
	return (
		<MenuSheet
			title={heading}
			subtitle={joinFacts(target.title.title, instance?.name)}
			leading={<TitleThumbnail title={target.title} />}
			actions={actions}
		/>
	);
}
