import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ComponentProps, type ReactNode, useEffect, useState } from "react";
import { AppProviders } from "./app-providers";
import type { AppRuntime } from "./runtime/app-runtime";

type AppRootProps = {
	runtime: AppRuntime;
	routes: ComponentProps<typeof ExpoRoot>["context"];
	overlay?: ReactNode;
};

/** Keeps the splash screen until the fonts and the cache are loaded, so the first frame has real content. */
export function AppRoot({ runtime, routes, overlay }: AppRootProps) {
	const [areFontsLoaded, fontError] = useFonts({
		Rubik_400Regular,
		Rubik_500Medium,
		Rubik_600SemiBold,
	});
	const [isRuntimeReady, setIsRuntimeReady] = useState(false);
	const isReady = isRuntimeReady && (areFontsLoaded || fontError !== null);
	useEffect(() => {
		runtime.ready.then(() => setIsRuntimeReady(true));
	}, [runtime]);
	useEffect(() => {
		if (isReady) hideSplashScreen();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<AppProviders runtime={runtime}>
			<ExpoRoot context={routes} />
			{overlay}
		</AppProviders>
	);
}
