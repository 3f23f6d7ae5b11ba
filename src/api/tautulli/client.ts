import {
	isSameStream,
	type Stream,
	type StreamActivity,
	sumBandwidthKbps,
} from "~/models/stats/stats";
import type { StatsProvider } from "../capabilities/stats-provider";
import { delay } from "../delay";
import {
	isObject,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { encodeParameters, type RequestParameters } from "../http/encode";
import { type Connection, HttpClient } from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject, tryParseJson } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";
import { readBack } from "../read-back";
import { API_PATH, mapDailyPlays, mapPlayRecord, mapRankings, mapStream } from "./mappers";
import { createPlayHistoryReads } from "./play-history";
import type {
	ActivityWire,
	ChartWire,
	EnvelopeWire,
	HistoryRowWire,
	HistoryWire,
	HomeStatWire,
	InfoWire,
	ResponseWire,
	SessionWire,
} from "./wire-types";

const RANKING_LENGTH = 10;
const RECENT_PLAY_COUNT = 16;

/** Tautulli caches the activity for 2 s, and a player takes a few more to end its session. */
const STOP_POLL_COUNT = 10;
const STOP_POLL_INTERVAL_MS = 1_000;

/** The status code of these refusals differs between versions; the message does not. */
const KEY_REFUSAL_PATTERN = /apikey|api key|API not enabled/i;

function readEnvelope(response: HttpResponse): Unverified<EnvelopeWire> {
	return readObject<EnvelopeWire>(readObject<ResponseWire>(tryParseJson(response)).response);
}

function readErrorMessage(response: HttpResponse): string | undefined {
	const envelope = readEnvelope(response);
	if (envelope.result !== "error") return undefined;
	return readOptionalString(envelope.message) ?? undefined;
}

function unwrapEnvelope(response: HttpResponse): unknown {
	const envelope = readEnvelope(response);
	if (response.status === 200 && envelope.result === "success") return envelope.data;

	const details = { httpStatus: response.status, serverMessage: readErrorMessage(response) };
	if (KEY_REFUSAL_PATTERN.test(details.serverMessage ?? ""))
		throw new ServiceError("auth_failed", details);
	assertSuccess(response, readErrorMessage);
	const hasEnvelope = isObject(parseObject<ResponseWire>(response).response);
	throw new ServiceError(hasEnvelope ? "request_rejected" : "wrong_application", details);
}

export function createTautulliClient(connection: Connection): StatsProvider {
	const { instanceId } = connection;
	const apikey = connection.secrets.apiKey;
	const http = new HttpClient(connection);

	/** A form body keeps the key out of proxy logs, works on every version and needs no preflight. */
	async function runCommand(
		cmd: string,
		parameters: RequestParameters,
		signal?: AbortSignal,
		timeoutMs?: number,
	) {
		const form = { apikey, cmd, ...parameters };
		return unwrapEnvelope(await http.send(API_PATH, { method: "POST", form, signal, timeoutMs }));
	}

	/** While Plex is unreachable the command succeeds with an empty object. */
	async function getActivity(signal?: AbortSignal): Promise<StreamActivity> {
		const { sessions } = readObject<ActivityWire>(await runCommand("get_activity", {}, signal));
		return {
			isPlexReachable: Array.isArray(sessions),
			streams: readObjects<SessionWire>(sessions).map((row) => mapStream(row, instanceId)),
		};
	}

	async function hasEnded(stream: Stream): Promise<boolean> {
		const { isPlexReachable, streams } = await getActivity();
		return isPlexReachable && !streams.some((other) => isSameStream(other, stream));
	}

	async function stopStream(stream: Stream, message: string): Promise<void> {
		try {
			// With both ids, Tautulli refuses a `session_key` that Plex has given to another stream since.
			const ids = { session_key: stream.id, session_id: stream.sessionId };
			await runCommand("terminate_session", { ...ids, message });
		} catch (error) {
			const { serverMessage = "" } = toFailure(error);
			if (/Plex Pass/i.test(serverMessage))
				throw new ServiceError("request_rejected", { reason: "plex_pass_required" });
			if (/Invalid session/i.test(serverMessage) && (await hasEnded(stream))) return;
			throw error;
		}
		for (let pollCount = 0; pollCount < STOP_POLL_COUNT; pollCount++) {
			if (await readBack(() => hasEnded(stream))) return;
			await delay(STOP_POLL_INTERVAL_MS);
		}
		throw new ServiceError("unconfirmed");
	}

	const appendKey = (path: string) => `${path}&${encodeParameters({ apikey })}`;

	return {
		images: {
			hasProxyCredentials: http.hasProxyCredentials,
			getImageSource: (path) => http.getImageSource(appendKey(path)),
			downloadImage: (path, signal) => http.downloadImage(appendKey(path), signal),
		},

		async getStatus(signal) {
			const info = readObject<InfoWire>(await runCommand("get_tautulli_info", {}, signal));
			return { version: readString(info.tautulli_version).replace(/^v/, "") };
		},

		getActivity,
		stopStream,
		...createPlayHistoryReads(runCommand),

		async getSummary(signal) {
			const { streams, isPlexReachable } = await getActivity(signal);
			return {
				streamCount: streams.length,
				transcodeCount: streams.filter((stream) => stream.method === "transcode").length,
				bandwidthKbps: sumBandwidthKbps(streams),
				isPlexReachable,
			};
		},

		async listDailyPlays(period, signal) {
			const parameters = { time_range: period };
			return mapDailyPlays(
				readObject<ChartWire>(await runCommand("get_plays_by_date", parameters, signal)),
			);
		},

		async getRankings(period, signal) {
			const parameters = {
				time_range: period,
				stats_type: "plays",
				stats_count: RANKING_LENGTH,
			};
			return mapRankings(
				readObjects<HomeStatWire>(await runCommand("get_home_stats", parameters, signal)),
			);
		},

		async listRecentPlays(signal) {
			const parameters = { length: RECENT_PLAY_COUNT, include_activity: 0 };
			const history = readObject<HistoryWire>(await runCommand("get_history", parameters, signal));
			return readObjects<HistoryRowWire>(history.data).map((row) => mapPlayRecord(row, instanceId));
		},
	};
}
