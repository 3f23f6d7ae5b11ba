import type { ServiceType } from "~/models/instances/instance";
import { type JsonObject, readObject, readString } from "../http/decode";
import { type HttpResponse, tryParseJson } from "../http/response";
import { type ProbeOptions, sendProbe } from "./probe";
import { isLoginRedirect } from "./redirects";

/** A request that needs no credentials, and the response by which it identifies an application. */
type Fingerprint = { path: string; matches(response: HttpResponse): boolean };

function matchJson(path: string, matches: (body: JsonObject) => boolean): Fingerprint {
	return { path, matches: (response) => matches(readObject(tryParseJson(response))) };
}

function matchText(path: string, pattern: RegExp): Fingerprint {
	return { path, matches: ({ text }) => pattern.test(text) };
}

/** For servers that name themselves in their Basic challenge or their `Server` header. */
function matchServerName(path: string, pattern: RegExp): Fingerprint {
	return {
		path,
		matches: ({ getHeader }) =>
			pattern.test(getHeader("www-authenticate") ?? "") || pattern.test(getHeader("server") ?? ""),
	};
}

/** The manifest's `name` is the instance name, which must contain `application`. Old versions have only `/login`. */
function matchServarr(application: string): Fingerprint[] {
	return [
		matchJson("/Content/manifest.json", ({ name }) =>
			readString(name).toLowerCase().includes(application),
		),
		matchText("/login", new RegExp(`<title>Login - ${application}`, "i")),
	];
}

const FINGERPRINTS: Record<ServiceType, Fingerprint[]> = {
	sonarr: matchServarr("sonarr"),
	radarr: matchServarr("radarr"),
	lidarr: matchServarr("lidarr"),
	prowlarr: matchServarr("prowlarr"),
	listenarr: [matchJson("/api/v1/prowlarr/system/status", ({ api }) => api === "Listenarr")],
	bazarr: [matchJson("/api/swagger.json", ({ info }) => readObject(info).title === "Bazarr")],
	seerr: [matchJson("/api/v1/settings/public", (body) => "partialRequestsEnabled" in body)],
	tautulli: [matchText("/api", /Please use the \/api\/v2 endpoint/)],
	sabnzbd: [
		matchText(
			"/api?mode=version&output=json",
			/^\{\s*"version":\s*"[^"]+"\s*\}\s*$|^Access denied - Hostname verification/,
		),
	],
	nzbget: [matchServerName("/jsonrpc/version", /nzbget/i)],
	qbittorrent: [
		matchText("/", /<title>(qBittorrent|VueTorrent)/),
		matchText("/api/v2/app/version", /^v\d+\.\d+\.\d+\S*$/),
	],
	transmission: [
		matchServerName("/transmission/rpc", /Transmission/),
		matchText("/transmission/rpc", /X-Transmission-Session-Id/),
		matchText("/rpc", /X-Transmission-Session-Id/),
	],
	deluge: [matchText("/", /<title>Deluge/)],
};

/** Returns the first of `types` whose fingerprint matches at `baseUrl`. Rejects when a probe gets no response. */
export async function identifyService(
	baseUrl: string,
	types: readonly ServiceType[],
	options: ProbeOptions,
): Promise<ServiceType | null> {
	const responses = new Map<string, HttpResponse | null>();
	let firstError: unknown;
	for (const type of types) {
		for (const { path, matches } of FINGERPRINTS[type]) {
			if (!responses.has(path)) {
				// CORS can hide one route of a server and expose the next.
				const response = await sendProbe(baseUrl, path, options).catch((error) => {
					firstError ??= error;
					return null;
				});
				responses.set(path, response);
			}
			const response = responses.get(path);
			if (response && matches(response)) return type;
		}
	}
	if ([...responses.values()].every((response) => response === null)) throw firstError;
	return null;
}

/** Whether a login refuses or redirects the anonymous request that would identify `type` at `baseUrl`. */
export async function isBehindLogin(
	baseUrl: string,
	type: ServiceType,
	options: ProbeOptions,
): Promise<boolean> {
	const path = FINGERPRINTS[type][0]?.path ?? "/";
	const { status, getHeader } = await sendProbe(baseUrl, path, options);
	return [401, 403, 407].includes(status) || isLoginRedirect(getHeader("location"), baseUrl);
}
