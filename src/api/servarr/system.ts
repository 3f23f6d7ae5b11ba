import type { Disk, HealthIssue, HealthSeverity } from "~/models/instances/health";
import type { ServiceClient } from "../capabilities/service-client";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObject,
	readOptionalNumber,
	readOptionalString,
	readString,
} from "../http/decode";
import { assertSuccess, isHtml, parseObject, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import { API_PREFIXES, readServarrErrorMessage, type ServarrApi, type ServarrType } from "./api";
import { createWebhookOperations } from "./webhooks";

const SEVERITIES: Record<string, HealthSeverity> = {
	notice: "notice",
	warning: "warning",
	error: "error",
};

function readApplicationType(status: JsonObject): ServarrType | undefined {
	const name = readString(status.appName).toLowerCase();
	return Object.hasOwn(API_PREFIXES, name) ? (name as ServarrType) : undefined;
}

/** An application with the other API prefix accepts its own key and answers 404. */
async function detectOtherApplication(
	api: ServarrApi,
	signal?: AbortSignal,
): Promise<ServarrType | undefined> {
	const prefix = api.prefix === API_PREFIXES.sonarr ? API_PREFIXES.lidarr : API_PREFIXES.sonarr;
	const response = await api.http.send(`${prefix}/system/status`, { signal });
	return readApplicationType(readObject(tryParseJson(response)));
}

async function getStatus(api: ServarrApi, signal?: AbortSignal): Promise<{ version: string }> {
	const response = await api.http.send(`${api.prefix}/system/status`, { signal });
	if (response.status === 404) {
		const detectedType = await detectOtherApplication(api, signal);
		if (detectedType) throw new ServiceError("wrong_application", { detectedType });
	}
	if (response.status === 400 && isHtml(response) && /invalid hostname/i.test(response.text))
		throw new ServiceError("host_not_allowed", { httpStatus: 400 });
	assertSuccess(response, readServarrErrorMessage);
	const status = parseObject(response);
	const detectedType = readApplicationType(status);
	if (detectedType !== api.type) throw new ServiceError("wrong_application", { detectedType });
	api.version = readString(status.version);
	return { version: api.version };
}

function mapHealthIssue(instanceId: string, raw: JsonObject): HealthIssue {
	return {
		instanceId,
		source: readString(raw.source),
		severity: readEnum(raw.type, SEVERITIES, "warning"),
		message: readString(raw.message),
		helpUrl: readOptionalString(raw.wikiUrl),
	};
}

export async function listDisks(api: ServarrApi, signal?: AbortSignal): Promise<Disk[]> {
	return (await api.requestObjects("/diskspace", { signal })).map((raw) => ({
		label: readOptionalString(raw.path) ?? readString(raw.label),
		freeBytes: readNumber(raw.freeSpace),
		totalBytes: readOptionalNumber(raw.totalSpace),
	}));
}

/** Status, health and webhooks, which all four applications serve alike. */
export function createSystemOperations(api: ServarrApi): ServiceClient {
	return {
		getStatus: (signal) => getStatus(api, signal),
		async listHealthIssues(signal) {
			const issues = await api.requestObjects("/health", { signal });
			return issues
				.filter((raw) => raw.type !== "ok")
				.map((raw) => mapHealthIssue(api.instanceId, raw));
		},
		webhooks: createWebhookOperations(api),
	};
}
