import { act } from "@testing-library/react-native";
import type { ServiceType } from "~/models/instances/instance";
import { addInstance } from "~/queries/instances/instance-changes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { stack } from "./render-app";

/** Adds an instance that never answers to a rendered app. The fake `radarr4k` holds its requests. */
export async function addHangingInstance(
	runtime: AppRuntime,
	type: ServiceType,
	name: string,
): Promise<void> {
	stack.setFault("radarr4k", { type: "hang" });
	const baseUrl = stack.getUrl("radarr4k");
	const settings = { type, name, baseUrl, fallbackUrl: null, allowInsecure: false };
	await act(() => addInstance(runtime, settings, stack.getSecrets(type)));
}
