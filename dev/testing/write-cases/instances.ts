import { runWrite } from "~/queries/create-write";
import {
	addInstancesWrite,
	copyPreferencesWrite,
	deleteInstanceWrite,
	saveInstanceWrite,
	setInstanceEnabledWrite,
} from "~/queries/instances/instance-writes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { themePreferenceAtom } from "~/state/appearance";
import { findInstance, instancesAtom } from "~/state/instances";
import type { DeviceWriteCase, WriteCaseContext } from "../write-case";

function listNames({ store }: AppRuntime): string[] {
	return store.get(instancesAtom).map(({ name }) => name);
}

function createSonarrDraft({ stack }: WriteCaseContext) {
	const baseUrl = stack.getUrl("sonarr");
	return {
		settings: { type: "sonarr", name: "TV", baseUrl, fallbackUrl: null, allowInsecure: false },
		secrets: stack.getSecrets("sonarr"),
	} as const;
}

export const DEVICE_WRITE_CASES: DeviceWriteCase[] = [
	{
		write: saveInstanceWrite,
		variant: "new",
		fakes: ["radarr"],
		prepare: async (context) => ({
			send: () =>
				runWrite(context.runtime, saveInstanceWrite, {
					...createSonarrDraft(context),
					instanceId: "new-id",
				}),
			readValue: listNames,
			before: ["Radarr"],
			after: ["Radarr", "TV"],
		}),
	},
	{
		write: saveInstanceWrite,
		variant: "edit",
		fakes: ["sonarr"],
		prepare: async (context) => ({
			send: () =>
				runWrite(context.runtime, saveInstanceWrite, {
					...createSonarrDraft(context),
					instanceId: context.instanceIds.sonarr,
				}),
			readValue: listNames,
			before: ["Sonarr"],
			after: ["TV"],
		}),
	},
	{
		write: addInstancesWrite,
		fakes: ["radarr"],
		prepare: async (context) => ({
			send: () =>
				runWrite(context.runtime, addInstancesWrite, [
					createSonarrDraft(context),
					createSonarrDraft(context),
				]),
			readValue: listNames,
			before: ["Radarr"],
			after: ["Radarr", "TV", "TV 2"],
		}),
	},
	{
		write: copyPreferencesWrite,
		fakes: ["radarr"],
		prepare: async ({ runtime }) => ({
			send: () =>
				runWrite(runtime, copyPreferencesWrite, [
					{ key: themePreferenceAtom.definition.key, text: '"light"' },
				]),
			readValue: ({ store }) => store.get(themePreferenceAtom),
			before: "system",
			after: "light",
		}),
	},
	{
		write: deleteInstanceWrite,
		fakes: ["sonarr", "radarr"],
		prepare: async ({ runtime, instanceIds }) => ({
			send: () => runWrite(runtime, deleteInstanceWrite, { id: instanceIds.sonarr }),
			readValue: listNames,
			before: ["Sonarr", "Radarr"],
			after: ["Radarr"],
		}),
	},
	{
		write: setInstanceEnabledWrite,
		fakes: ["sonarr"],
		prepare: async ({ runtime, instanceIds: { sonarr } }) => ({
			send: () => runWrite(runtime, setInstanceEnabledWrite, { id: sonarr, enabled: false }),
			readValue: ({ store }) => findInstance(store, sonarr)?.enabled,
			before: true,
			after: false,
		}),
	},
];
