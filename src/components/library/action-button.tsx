import { Button, type ButtonProps } from "~/primitives/button";
import type { MenuAction } from "~/primitives/sheet/menu-sheet";

type ActionButtonProps = Pick<ButtonProps, "style" | "role"> & { action: MenuAction };

/** A menu's action as a button. */
export function ActionButton({ action, ...props }: ActionButtonProps) {
	return (
		<Button
			label={action.label}
			icon={action.icon}
			variant={action.isDestructive ? "plainDestructive" : "secondary"}
			isCompact
			disabled={Boolean(action.disabledReason)}
			onPress={action.onPress}
			{...props}
		/>
	);
}
