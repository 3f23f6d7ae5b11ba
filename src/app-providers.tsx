import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as JotaiProvider } from "jotai";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { type AppRuntime, RuntimeContext } from "./runtime/app-runtime";

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
	return (
		<RuntimeContext value={runtime}>
			<JotaiProvider store={runtime.store}>
				<QueryClientProvider client={runtime.queryClient}>
					<GestureHandlerRootView style={{ flex: 1 }}>
						<KeyboardProvider>{children}</KeyboardProvider>
					</GestureHandlerRootView>
				</QueryClientProvider>
			</JotaiProvider>
		</RuntimeContext>
	);
}
