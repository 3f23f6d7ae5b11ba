import { Hono } from "hono";
import { SERVICES } from "~/api/registry";
import type { ServiceSettingsWire } from "~/api/seerr/service-references";
import { MASKED_VALUE, type ProviderWire } from "~/api/servarr/service-references";
import { type FakeInstanceName, TEST_LOGINS } from "../test-logins";

/** Each fake names the others as containers of one Compose file do: by service name and default port. */
function getContainerPort(name: FakeInstanceName): number {
	return SERVICES[TEST_LOGINS[name].type].defaultPort;
}

function formatSeerrSettings(name: FakeInstanceName): ServiceSettingsWire {
	const { apiKey } = TEST_LOGINS[name].secrets;
	return { hostname: name, port: getContainerPort(name), useSsl: false, apiKey };
}

function formatSeerrManager(name: FakeInstanceName): ServiceSettingsWire & { id: number } {
	const is4k = name === "radarr4k";
	return {
		...formatSeerrSettings(name),
		id: Number(is4k),
		name: TEST_LOGINS[name].name,
		baseUrl: "",
		is4k,
	};
}

/** Seerr returns the keys of these services unmasked. */
export function createSeerrSettingsRoutes(): Hono {
	const routes = new Hono();
	routes.get("/settings/sonarr", ({ json }) => json([formatSeerrManager("sonarr")]));
	routes.get("/settings/radarr", ({ json }) =>
		json([formatSeerrManager("radarr"), formatSeerrManager("radarr4k")]),
	);
	routes.get("/settings/tautulli", ({ json }) =>
		json({ ...formatSeerrSettings("tautulli"), urlBase: "" }),
	);
	return routes;
}

const CLIENT_IMPLEMENTATIONS: Partial<Record<FakeInstanceName, string>> = {
	qbittorrent: "QBittorrent",
	sabnzbd: "Sabnzbd",
	nzbget: "Nzbget",
	transmission: "Transmission",
	deluge: "Deluge",
};

/** The connection settings of the download client that a manager lists as `label`. */
export function formatClientProvider(label: string): ProviderWire {
	const name = label.toLowerCase() as FakeInstanceName;
	const implementation = CLIENT_IMPLEMENTATIONS[name];
	if (!implementation)
		return { name: label, implementation: "TorrentBlackhole", enable: true, fields: [] };
	const { username, apiKey } = TEST_LOGINS[name].secrets;
	return {
		name: label,
		implementation,
		enable: true,
		fields: [
			{ name: "host", value: name },
			{ name: "port", value: getContainerPort(name) },
			{ name: "useSsl", value: false },
			{ name: "urlBase", value: name === "transmission" ? "/transmission/" : undefined },
			{ name: "username", value: username },
			{ name: apiKey ? "apiKey" : "password", value: MASKED_VALUE },
		],
	};
}

function formatAddressProvider(
	name: string,
	implementation: string,
	address: string,
): ProviderWire {
	const fields: ProviderWire["fields"] = [
		{ name: "baseUrl", value: address },
		{ name: "apiKey", value: MASKED_VALUE },
	];
	return { name, implementation, fields };
}

/** The connection settings of a manager's indexer that Prowlarr has synchronized. */
export function formatProwlarrIndexer(name: string, indexerId: number): ProviderWire {
	return formatAddressProvider(
		`${name} (Prowlarr)`,
		"Torznab",
		`http://prowlarr:9696/${indexerId}/`,
	);
}

export function createProwlarrSettingsRoutes(): Hono {
	const routes = new Hono();
	routes.get("/downloadclient", ({ json }) => json([formatClientProvider("qBittorrent")]));
	routes.get("/applications", ({ json }) =>
		json(
			(["sonarr", "radarr", "radarr4k", "lidarr"] as const).map((name) => {
				const login = TEST_LOGINS[name];
				return formatAddressProvider(
					login.name,
					SERVICES[login.type].label,
					`http://${name}:${getContainerPort(name)}`,
				);
			}),
		),
	);
	return routes;
}
