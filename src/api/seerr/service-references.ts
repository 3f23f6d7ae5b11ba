import {
	joinAddress,
	readAddress,
	type ServiceReference,
} from "~/models/instances/service-reference";
import {
	readBoolean,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import { type Connection, HttpClient } from "../http/http-client";

/** An entry of `/settings/sonarr` or `/settings/radarr`, or the object of `/settings/tautulli`. */
export type ServiceSettingsWire = {
	name?: string;
	hostname: string;
	port: number;
	useSsl: boolean;
	/** The path of Sonarr and Radarr. */
	baseUrl?: string;
	/** The path of Tautulli. */
	urlBase?: string;
	externalUrl?: string;
	is4k?: boolean;
	apiKey: string;
};

function mapReferences(
	type: ServiceReference["type"],
	entries: Unverified<ServiceSettingsWire>[],
): ServiceReference[] {
	// Two containers can have the same internal port. The default port on the host is usually not the 4K one's.
	const sortedEntries = [...entries].sort(
		(first, second) => Number(readBoolean(first.is4k)) - Number(readBoolean(second.is4k)),
	);
	return sortedEntries.flatMap((entry) => {
		const address = joinAddress({
			host: readString(entry.hostname),
			port: readPositiveNumber(entry.port),
			usesTls: readBoolean(entry.useSsl),
			path: readString(entry.baseUrl ?? entry.urlBase),
		});
		if (!address) return [];
		return {
			type,
			name: readOptionalString(entry.name),
			address,
			externalAddress: readAddress(readString(entry.externalUrl)),
			credentials: { apiKey: readString(entry.apiKey) },
		};
	});
}

/** Seerr's settings hold its Sonarr, Radarr and Tautulli instances with their unmasked keys. */
export async function listSeerrReferences(
	connection: Connection,
	signal: AbortSignal,
): Promise<ServiceReference[]> {
	const http = new HttpClient(connection, { headers: { "X-Api-Key": connection.secrets.apiKey } });
	const [sonarrs, radarrs, tautulli] = await Promise.all([
		http.requestObjects<ServiceSettingsWire>("/api/v1/settings/sonarr", { signal }),
		http.requestObjects<ServiceSettingsWire>("/api/v1/settings/radarr", { signal }),
		http.requestObject<ServiceSettingsWire>("/api/v1/settings/tautulli", { signal }),
	]);
	return [
		...mapReferences("sonarr", sonarrs),
		...mapReferences("radarr", radarrs),
		...mapReferences("tautulli", [tautulli]),
	];
}
