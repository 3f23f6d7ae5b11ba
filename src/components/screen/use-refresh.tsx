import { createContext, type ReactElement, use } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";
import { useUnistyles } from "react-native-unistyles";

type Refresh = { isRefreshing: boolean; startRefresh(): void };

export const RefreshContext = createContext<Refresh | null>(null);

/** Null on a screen without `onRefresh`. */
export function useRefresh(): Refresh | null {
	return use(RefreshContext);
}

/** The pull-to-refresh control for the list of the enclosing `Screen`. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
	const { colors } = useUnistyles().theme;
	const refresh = useRefresh();
	// On Android the control wraps the list, so removing it would remount the list at its top.
	if (!refresh && Platform.OS !== "android") return undefined;
	return (
		<RefreshControl
			enabled={refresh !== null}
			refreshing={refresh?.isRefreshing ?? false}
			onRefresh={refresh?.startRefresh}
			tintColor={colors.secondary}
			colors={[colors.primary]}
			progressBackgroundColor={colors.elevated}
		/>
	);
}
