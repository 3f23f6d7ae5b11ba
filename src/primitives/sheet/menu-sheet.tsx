import type { IconGlyph } from "../icon";
import { Row } from "../row";
import { RowGroup } from "../row-group";
import { Sheet, type SheetHeading } from "./sheet";
import { useSheet } from "./sheet-state";

export type MenuAction = {
	label: string;
	icon: IconGlyph;
	description?: string;
	isDestructive?: boolean;
	/** Disables the action and replaces its description. */
	disabledReason?: string | null;
	onPress(): void;
};

/** A context menu. It closes before an action runs, so the action can open another sheet. */
export function MenuSheet({
	actions,
	...heading
}: SheetHeading & { actions: (MenuAction | false | null | undefined)[] }) {
	const { closeSheet } = useSheet();
	return (
		<Sheet {...heading}>
			<RowGroup>
				{actions.map(
					(action) =>
						action && (
							<Row
								key={action.label}
								icon={action.icon}
								title={action.label}
								aria-label={action.label}
								subtitle={action.disabledReason ?? action.description}
								color={action.isDestructive ? "error" : "primary"}
								disabled={Boolean(action.disabledReason)}
								trailing={null}
								onPress={() => {
									closeSheet();
									action.onPress();
								}}
							/>
						),
				)}
			</RowGroup>
		</Sheet>
	);
}
