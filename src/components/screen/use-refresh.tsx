import { createContext, type ReactElement, use } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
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
	if (!refresh) return undefined;
	return (
		<RefreshControl
			refreshing={refresh.isRefreshing}
			onRefresh={refresh.startRefresh}
			tintColor={colors.secondary}
			colors={[colors.primary]}
			progressBackgroundColor={colors.elevated}
		/>
	);
}
