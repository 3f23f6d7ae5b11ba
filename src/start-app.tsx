import "@expo/metro-runtime";
import "./theme";
import "./i18n";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { AppRoot } from "./app-root";
import { applySavedTheme } from "./hooks/use-theme-preference";
import { defineBackgroundCheck } from "./notifications/event-check";
import { installBrowserGuard } from "./platform/browser-guard";
import type { AppDependencies } from "./platform/dependencies";
import { createRuntime } from "./runtime/create-runtime";

const routes = require.context("./app");

/** `overlay` is drawn above every screen. */
export function startApp(dependencies: AppDependencies, overlay?: ReactNode): void {
	preventAutoHideAsync();
	const runtime = createRuntime(dependencies);
	defineBackgroundCheck(runtime);
	applySavedTheme(runtime.store);
	installBrowserGuard();
	registerRootComponent(() => <AppRoot runtime={runtime} routes={routes} overlay={overlay} />);
}
