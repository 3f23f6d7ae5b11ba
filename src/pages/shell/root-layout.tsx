import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { CrashBoundary } from "~/components/crash-boundary";
import { useDamagedSettingsPrompt } from "~/components/damaged-settings-sheet";
import { Sidebar } from "~/components/navigation/sidebar";
import { STACK_PROPS } from "~/components/navigation/stack-props";
import { useCrashRecording } from "~/hooks/use-crash-recording";
import { useHasSidebar } from "~/hooks/use-has-sidebar";
import { useNotifications } from "~/hooks/use-notifications";
import { useThemePreference } from "~/hooks/use-theme-preference";
import { useWriteToasts } from "~/hooks/use-write-toasts";
import { SheetHost } from "~/primitives/sheet/sheet-host";
import { ToastHost } from "~/primitives/toast";
import { useStatusChecks } from "~/queries/instances/use-status-checks";
import { useLiveUpdates } from "~/queries/live/use-live-updates";
import { hasInstancesAtom } from "~/state/instances";

/** Without an instance the tabs do not exist, so every content route and link leads to Welcome. */
export function RootLayout() {
	const { isDark, colors } = useUnistyles().theme;
	const hasInstances = useAtomValue(hasInstancesAtom);
	const hasSidebar = useHasSidebar();
	useThemePreference();
	useStatusChecks();
	useLiveUpdates();
	useWriteToasts();
	useCrashRecording();
	useNotifications();
	useDamagedSettingsPrompt();

	const baseTheme = isDark ? DarkTheme : DefaultTheme;
	return (
		<ThemeProvider
			value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
		>
			<StatusBar style={isDark ? "light" : "dark"} />
			<CrashBoundary routeName={null}>
				<SheetHost>
					<View style={styles.frame}>
						{hasSidebar && <Sidebar />}
						<View role="main" style={styles.main}>
							<Stack {...STACK_PROPS}>
								<Stack.Protected guard={hasInstances}>
									<Stack.Screen name="(tabs)" />
									<Stack.Screen name="add-stack" />
									<Stack.Screen name="copy-setup" />
								</Stack.Protected>
								<Stack.Protected guard={!hasInstances}>
									<Stack.Screen name="welcome" />
								</Stack.Protected>
							</Stack>
						</View>
					</View>
				</SheetHost>
			</CrashBoundary>
			<ToastHost />
		</ThemeProvider>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: { flex: 1, flexDirection: "row", backgroundColor: theme.colors.background },
	main: { flex: 1 },
}));
