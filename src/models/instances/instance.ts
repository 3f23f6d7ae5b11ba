export const SERVICE_TYPES = [
	"sonarr",
	"radarr",
	"lidarr",
	"listenarr",
	"prowlarr",
	"bazarr",
	"seerr",
	"tautulli",
	"sabnzbd",
	"nzbget",
	"qbittorrent",
	"transmission",
	"deluge",
] as const;

export type ServiceType = (typeof SERVICE_TYPES)[number];

/** What the user configures for one service. It holds no secret and is stored in plain text. */
export type Instance = {
	id: string;
	type: ServiceType;
	name: string;
	baseUrl: string;
	/** The second address, for use away from home. */
	fallbackUrl: string | null;
	allowInsecure: boolean;
	enabled: boolean;
	/** ISO 8601 instant. */
	createdAt: string;
};

export type BasicAuth = { username: string; password: string };

export type CustomHeader = { name: string; value: string };

/** Stored only in the secure store. An unused credential is the empty string. */
export type InstanceSecrets = {
	apiKey: string;
	username: string;
	password: string;
	/** Credentials of a reverse proxy in front of the service. */
	basicAuth: BasicAuth | null;
	headers: CustomHeader[];
};

export const EMPTY_SECRETS: InstanceSecrets = {
	apiKey: "",
	username: "",
	password: "",
	basicAuth: null,
	headers: [],
};

export type InstanceStatus = "unknown" | "online" | "offline" | "auth_failed";
