import { EMPTY_SECRETS, type InstanceSecrets, type ServiceType } from "~/models/instances/instance";

type TestLogin = { type: ServiceType; name: string; secrets: InstanceSecrets };

function createLogin(
	type: ServiceType,
	name: string,
	secrets: Partial<InstanceSecrets>,
): TestLogin {
	return { type, name, secrets: { ...EMPTY_SECRETS, ...secrets } };
}

/** The credentials that the fake servers accept. Each key is also the fake's sub-path on the proxy. */
export const TEST_LOGINS = {
	sonarr: createLogin("sonarr", "Sonarr", { apiKey: "dev-sonarr-key" }),
	radarr: createLogin("radarr", "Radarr", { apiKey: "dev-radarr-key" }),
	radarr4k: createLogin("radarr", "Radarr 4K", { apiKey: "dev-radarr4k-key" }),
	lidarr: createLogin("lidarr", "Lidarr", { apiKey: "dev-lidarr-key" }),
	listenarr: createLogin("listenarr", "Listenarr", { apiKey: "dev-listenarr-key" }),
	qbittorrent: createLogin("qbittorrent", "qBittorrent", {
		username: "admin",
		password: "dev-qbittorrent-password",
	}),
	sabnzbd: createLogin("sabnzbd", "SABnzbd", { apiKey: "dev-sabnzbd-key" }),
	nzbget: createLogin("nzbget", "NZBGet", { username: "nzbget", password: "dev-nzbget-password" }),
	transmission: createLogin("transmission", "Transmission", {
		username: "admin",
		password: "dev-transmission-password",
	}),
	deluge: createLogin("deluge", "Deluge", { password: "dev-deluge-password" }),
	prowlarr: createLogin("prowlarr", "Prowlarr", { apiKey: "dev-prowlarr-key" }),
	bazarr: createLogin("bazarr", "Bazarr", { apiKey: "dev-bazarr-key" }),
	seerr: createLogin("seerr", "Seerr", { apiKey: "dev-seerr-key" }),
	tautulli: createLogin("tautulli", "Tautulli", { apiKey: "dev-tautulli-key" }),
};

export const TEST_TMDB_TOKEN = "dev-tmdb-token";

export type FakeInstanceName = keyof typeof TEST_LOGINS;

export type FakeName = FakeInstanceName | "tmdb";

export const FAKE_INSTANCE_NAMES = Object.keys(TEST_LOGINS) as FakeInstanceName[];
