import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "~/primitives/button";
import { ErrorIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { openSheetAtom } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { areDiagnosticsEnabledAtom, recordCrash } from "~/privacy/diagnostics/log";
import { clearCaches } from "~/privacy/erase-device";
import { useRuntime } from "~/runtime/app-runtime";
import { useBottomInset } from "./screen/bottom-inset";

/** Uses no navigation hook, because it also replaces the root navigator. */
function CrashScreen({
	resetErrorBoundary,
	hasNavigator,
}: FallbackProps & { hasNavigator: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const insets = { ...useSafeAreaInsets(), bottom: useBottomInset() };
	const isRecorded = useAtomValue(areDiagnosticsEnabledAtom);
	const retryRender = () => resetErrorBoundary();
	return (
		<View style={styles.screen(insets)}>
			<ScrollView contentContainerStyle={{ flexGrow: 1 }}>
				<MessagePanel
					icon={ErrorIcon}
					iconColor="error"
					title={t("privacy.crash.title")}
					message={t("privacy.crash.message")}
				>
					<Button label={t("privacy.crash.retry")} onPress={retryRender} />
					<Button
						label={t("privacy.crash.clearCaches")}
						variant="secondary"
						onPress={() => clearCaches(runtime).then(retryRender, retryRender)}
					/>
					{hasNavigator && router.canGoBack() && (
						<Button label={t("privacy.crash.back")} variant="plain" onPress={() => router.back()} />
					)}
					{isRecorded && (
						<Text variant="caption" color="secondary" align="center">
							{t("privacy.crash.recorded")}
						</Text>
					)}
				</MessagePanel>
			</ScrollView>
		</View>
	);
}

type CrashBoundaryProps = {
	/** Null for the boundary around the root navigator. */
	routeName: string | null;
	children: ReactNode;
};

export function CrashBoundary({ routeName, children }: CrashBoundaryProps) {
	const { store } = useRuntime();
	return (
		<ErrorBoundary
			fallbackRender={(props) => <CrashScreen {...props} hasNavigator={routeName !== null} />}
			// The sheet is closed on reset, because its content can have thrown the error.
			onReset={() => store.set(openSheetAtom, null)}
			onError={(error) => recordCrash(store, error, routeName)}
		>
			{children}
		</ErrorBoundary>
	);
}

export type ScreenLayoutProps = { route: { key: string; name: string }; children: ReactNode };

/** A navigator's `screenLayout`. A crash then replaces one screen, and the rest of the app stays usable. */
export function renderScreenBoundary({ route, children }: ScreenLayoutProps): ReactElement {
	return <CrashBoundary routeName={route.name}>{children}</CrashBoundary>;
}

const styles = StyleSheet.create((theme) => ({
	screen: ({ top, bottom }: EdgeInsets) => ({
		flex: 1,
		paddingTop: top,
		paddingBottom: bottom,
		backgroundColor: theme.colors.background,
	}),
}));
