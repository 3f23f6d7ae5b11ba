import { STATS_PERIOD_DAYS, type StreamActivity, sumBandwidthKbps } from "~/models/stats/stats";
import type { StatsProvider } from "../capabilities/stats-provider";
import { isObject, readObject, readObjects, readOptionalString, readString } from "../http/decode";
import { encodeParameters, type RequestParameters } from "../http/encode";
import { type Connection, HttpClient } from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import { API_PATH, mapDailyPlays, mapPlayRecord, mapRankings, mapStream } from "./mappers";

const RANKING_LENGTH = 10;
const RECENT_PLAY_COUNT = 16;

/** The status code of these refusals differs between versions; the message does not. */
const KEY_REFUSAL_PATTERN = /apikey|api key|API not enabled/i;

function readErrorMessage(response: HttpResponse): string | undefined {
	const envelope = readObject(readObject(tryParseJson(response)).response);
	if (envelope.result !== "error") return undefined;
	return readOptionalString(envelope.message) ?? undefined;
}

function unwrapEnvelope(response: HttpResponse): unknown {
	const envelope = readObject(tryParseJson(response)).response;
	if (response.status === 200 && isObject(envelope) && envelope.result === "success")
		return envelope.data;

	const details = { httpStatus: response.status, serverMessage: readErrorMessage(response) };
	if (KEY_REFUSAL_PATTERN.test(details.serverMessage ?? ""))
		throw new ServiceError("auth_failed", details);
	assertSuccess(response, readErrorMessage);
	const hasEnvelope = isObject(parseObject(response).response);
	throw new ServiceError(hasEnvelope ? "request_rejected" : "wrong_application", details);
}

export function createTautulliClient(connection: Connection): StatsProvider {
	const { instanceId } = connection;
	const apikey = connection.secrets.apiKey;
	const http = new HttpClient(connection);

	/** A form body keeps the key out of proxy logs, works on every version and needs no preflight. */
	async function runCommand(cmd: string, parameters: RequestParameters, signal?: AbortSignal) {
		const form = { apikey, cmd, ...parameters };
		return unwrapEnvelope(await http.send(API_PATH, { method: "POST", form, signal }));
	}

	/** While Plex is unreachable the command succeeds with an empty object. */
	async function getActivity(signal?: AbortSignal): Promise<StreamActivity> {
		const { sessions } = readObject(await runCommand("get_activity", {}, signal));
		return {
			isPlexReachable: Array.isArray(sessions),
			streams: readObjects(sessions).map((row) => mapStream(row, instanceId)),
		};
	}

	const appendKey = (path: string) => `${path}&${encodeParameters({ apikey })}`;

	return {
		images: {
			hasProxyCredentials: http.hasProxyCredentials,
			getImageSource: (path) => http.getImageSource(appendKey(path)),
			downloadImage: (path, signal) => http.downloadImage(appendKey(path), signal),
		},

		async getStatus(signal) {
			const info = readObject(await runCommand("get_tautulli_info", {}, signal));
			return { version: readString(info.tautulli_version).replace(/^v/, "") };
		},

		getActivity,

		async getSummary(signal) {
			const { streams, isPlexReachable } = await getActivity(signal);
			return {
				streamCount: streams.length,
				transcodeCount: streams.filter((stream) => stream.method === "transcode").length,
				bandwidthKbps: sumBandwidthKbps(streams),
				isPlexReachable,
			};
		},

		async listDailyPlays(signal) {
			const parameters = { time_range: STATS_PERIOD_DAYS };
			return mapDailyPlays(readObject(await runCommand("get_plays_by_date", parameters, signal)));
		},

		async getRankings(signal) {
			const parameters = {
				time_range: STATS_PERIOD_DAYS,
				stats_type: "plays",
				stats_count: RANKING_LENGTH,
			};
			return mapRankings(readObjects(await runCommand("get_home_stats", parameters, signal)));
		},

		async listRecentPlays(signal) {
			const parameters = { length: RECENT_PLAY_COUNT, include_activity: 0 };
			const history = readObject(await runCommand("get_history", parameters, signal));
			return readObjects(history.data).map((row) => mapPlayRecord(row, instanceId));
		},
	};
}
