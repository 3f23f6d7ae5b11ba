import { IconButton } from "~/primitives/icon-button";
import { MonitoredIcon, UnmonitoredIcon } from "~/primitives/icons";
import { type ActionTarget, useMonitorAction } from "./use-scope-actions";

/** The bookmark that shows and toggles whether `target` is monitored. */
export function MonitorSwitch({ target, label }: { target: ActionTarget; label: string }) {
	const { disabledReason, onPress } = useMonitorAction(target);
	const { monitored } = target;
	return (
		<IconButton
			role="switch"
			aria-checked={monitored}
			icon={monitored ? MonitoredIcon : UnmonitoredIcon}
			isBold={monitored}
			label={label}
			disabled={Boolean(disabledReason)}
			onPress={onPress}
		/>
	);
}
