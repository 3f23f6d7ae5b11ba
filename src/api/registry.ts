import type { ServiceType } from "~/models/instances/instance";
import type { DownloadProtocol } from "~/models/library/release";
import type { TitleKind } from "~/models/library/title";
import { createBazarrClient } from "./bazarr/client";
import type { DownloadClient } from "./capabilities/download-client";
import type { IndexerManager } from "./capabilities/indexer-manager";
import type { LibraryManager } from "./capabilities/library-manager";
import type { RequestManager } from "./capabilities/request-manager";
import type { StatsProvider } from "./capabilities/stats-provider";
import type { SubtitleManager } from "./capabilities/subtitle-manager";
import { createDelugeClient } from "./deluge/client";
import type { Connection } from "./http/http-client";
import { createLidarrClient } from "./lidarr/client";
import { createListenarrClient } from "./listenarr/client";
import { createNzbgetClient } from "./nzbget/client";
import { createProwlarrClient } from "./prowlarr/client";
import { createQbittorrentClient } from "./qbittorrent/client";
import { createRadarrClient } from "./radarr/client";
import { createSabnzbdClient } from "./sabnzbd/client";
import { createSeerrClient } from "./seerr/client";
import { createSonarrClient } from "./sonarr/client";
import { createTautulliClient } from "./tautulli/client";
import { createTransmissionClient } from "./transmission/client";

export type ClientByCapability = {
	library: LibraryManager;
	downloads: DownloadClient;
	indexers: IndexerManager;
	subtitles: SubtitleManager;
	requests: RequestManager;
	stats: StatsProvider;
};

export type Capability = keyof ClientByCapability;

export type CredentialField = "apiKey" | "username" | "password";

type DefinitionOf<Kind extends Capability> = {
	/** The product's name. It is not translated. */
	label: string;
	capability: Kind;
	/** Set for library managers. */
	titleKind?: TitleKind;
	/** Set for download clients. */
	protocol?: DownloadProtocol;
	defaultPort: number;
	credentialFields: Partial<Record<CredentialField, "required" | "optional">>;
	createClient(connection: Connection): ClientByCapability[Kind];
};

type ServiceDefinition = { [Kind in Capability]: DefinitionOf<Kind> }[Capability];

export const SERVICES: Record<ServiceType, ServiceDefinition> = {
	sonarr: {
		label: "Sonarr",
		capability: "library",
		titleKind: "series",
		defaultPort: 8989,
		credentialFields: { apiKey: "required" },
		createClient: createSonarrClient,
	},
	radarr: {
		label: "Radarr",
		capability: "library",
		titleKind: "movie",
		defaultPort: 7878,
		credentialFields: { apiKey: "required" },
		createClient: createRadarrClient,
	},
	lidarr: {
		label: "Lidarr",
		capability: "library",
		titleKind: "artist",
		defaultPort: 8686,
		credentialFields: { apiKey: "required" },
		createClient: createLidarrClient,
	},
	listenarr: {
		label: "Listenarr",
		capability: "library",
		titleKind: "audiobook",
		defaultPort: 4545,
		credentialFields: { apiKey: "required" },
		createClient: createListenarrClient,
	},
	prowlarr: {
		label: "Prowlarr",
		capability: "indexers",
		defaultPort: 9696,
		credentialFields: { apiKey: "required" },
		createClient: createProwlarrClient,
	},
	bazarr: {
		label: "Bazarr",
		capability: "subtitles",
		defaultPort: 6767,
		credentialFields: { apiKey: "required" },
		createClient: createBazarrClient,
	},
	seerr: {
		label: "Seerr",
		capability: "requests",
		defaultPort: 5055,
		credentialFields: { apiKey: "required" },
		createClient: createSeerrClient,
	},
	tautulli: {
		label: "Tautulli",
		capability: "stats",
		defaultPort: 8181,
		credentialFields: { apiKey: "required" },
		createClient: createTautulliClient,
	},
	sabnzbd: {
		label: "SABnzbd",
		capability: "downloads",
		protocol: "usenet",
		defaultPort: 8080,
		credentialFields: { apiKey: "required" },
		createClient: createSabnzbdClient,
	},
	nzbget: {
		label: "NZBGet",
		capability: "downloads",
		protocol: "usenet",
		defaultPort: 6789,
		credentialFields: { username: "optional", password: "optional" },
		createClient: createNzbgetClient,
	},
	qbittorrent: {
		label: "qBittorrent",
		capability: "downloads",
		protocol: "torrent",
		defaultPort: 8080,
		credentialFields: { username: "optional", password: "optional", apiKey: "optional" },
		createClient: createQbittorrentClient,
	},
	transmission: {
		label: "Transmission",
		capability: "downloads",
		protocol: "torrent",
		defaultPort: 9091,
		credentialFields: { username: "optional", password: "optional" },
		createClient: createTransmissionClient,
	},
	deluge: {
		label: "Deluge",
		capability: "downloads",
		protocol: "torrent",
		defaultPort: 8112,
		credentialFields: { password: "required" },
		createClient: createDelugeClient,
	},
};

/** In the order in which the form shows them. */
export function listCredentialFields(type: ServiceType): CredentialField[] {
	return Object.keys(SERVICES[type].credentialFields) as CredentialField[];
}
