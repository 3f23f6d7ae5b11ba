import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import type { Instance } from "~/models/instances/instance";
import { useIsVisible } from "~/queries/use-is-visible";
import { useStableArray } from "~/queries/use-stable-array";
import { useRuntime } from "~/runtime/app-runtime";
import { revalidateLibrary } from "./titles";

/** Revalidates the libraries when the Library screen opens, and when the app returns to it. */
export function useLibraryRevalidation(instances: Instance[]): void {
	const runtime = useRuntime();
	const isVisible = useIsVisible();
	const instanceIds = useStableArray(instances.map(({ id }) => id));
	useEffect(() => {
		if (!isVisible) return;
		function revalidateLibraries(): void {
			if (!focusManager.isFocused()) return;
			for (const id of instanceIds) revalidateLibrary(runtime, id, "library_opened");
		}
		revalidateLibraries();
		return focusManager.subscribe(revalidateLibraries);
	}, [runtime, isVisible, instanceIds]);
}
