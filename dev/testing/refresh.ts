import {
	act,
	fireEvent,
	isHiddenFromAccessibility,
	screen,
	waitFor,
} from "@testing-library/react-native";
import { RefreshControl } from "react-native";

/** A `RefreshControl` has no role, label or text, so the query uses its type. */
function getIdleRefreshControl() {
	const controls = screen
		.UNSAFE_queryAllByType(RefreshControl)
		.filter((control) => !isHiddenFromAccessibility(control))
		.filter(({ props }) => props.enabled && !props.refreshing);
	const [control] = controls;
	if (!control || controls.length > 1) {
		throw new Error(`Expected one visible, idle RefreshControl, found ${controls.length}`);
	}
	return control;
}

/** Waits until the visible screen accepts a refresh, then starts one. Does not wait for its responses. */
export async function pullToRefresh(): Promise<void> {
	const control = await waitFor(getIdleRefreshControl);
	await act(async () => fireEvent(control, "refresh"));
}
