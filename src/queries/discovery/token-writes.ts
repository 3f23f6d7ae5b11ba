import { createWrite } from "~/queries/create-write";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createTmdbKey } from "./resources";
import { createClientForToken, TOKEN_SECRET_KEY } from "./tmdb-client";

/** `changeToken` changes the secure store. Everything that was read with the previous token is discarded. */
function createTokenStep(runtime: AppRuntime, changeToken: () => Promise<void>): WriteStep {
	return {
		instanceId: null,
		itemKeys: [TOKEN_SECRET_KEY],
		async send() {
			await changeToken();
			runtime.queryClient.resetQueries({ queryKey: createTmdbKey() });
		},
	};
}

/** Saves the token only after TMDB has accepted it. */
export const saveTokenWrite = createWrite<string>({
	name: "discovery.saveToken",
	hasSecretInput: true,
	showsOwnError: true,
	getSteps: (runtime, token) => [
		createTokenStep(runtime, async () => {
			await createClientForToken(runtime, token).validateToken();
			await runtime.dependencies.secretStore.setSecret(TOKEN_SECRET_KEY, token);
		}),
	],
});

export const removeTokenWrite = createWrite({
	name: "discovery.removeToken",
	getSteps: (runtime) => [
		createTokenStep(runtime, () => runtime.dependencies.secretStore.removeSecret(TOKEN_SECRET_KEY)),
	],
});
