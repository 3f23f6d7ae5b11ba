import type { AppDependencies } from "~/platform/dependencies";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createRuntime } from "~/runtime/create-runtime";

/** Resolves when the runtime has loaded its stores. The same `dependencies` again simulate a relaunch. */
export async function launchRuntime(dependencies: AppDependencies): Promise<AppRuntime> {
	const runtime = createRuntime(dependencies);
	await runtime.ready;
	return runtime;
}
