import type { Disk, HealthIssue, HealthSeverity } from "~/models/instances/health";
import type { ServiceClient } from "../capabilities/service-client";
import {
	readEnum,
	readNumber,
	readObject,
	readOptionalNumber,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { assertSuccess, isHtml, parseObject, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import { API_PREFIXES, readServarrErrorMessage, type ServarrApi, type ServarrType } from "./api";
import { createUpkeepOperations } from "./upkeep";
import { createWebhookOperations } from "./webhooks";
import type { DiskSpaceWire, HealthWire, SystemStatusWire } from "./wire/common";

const UNVERSIONED_API_PREFIX = "/api";

const SEVERITIES: Record<string, HealthSeverity> = {
	notice: "notice",
	warning: "warning",
	error: "error",
};

function readApplicationType(status: Unverified<SystemStatusWire>): ServarrType | undefined {
	const name = readString(status.appName).toLowerCase();
	return Object.hasOwn(API_PREFIXES, name) ? (name as ServarrType) : undefined;
}

/** Sonarr 2, Radarr 3 and their contemporaries report a four-part version and no `appName`. */
function isOutdatedVersion({ appName, version }: Unverified<SystemStatusWire>): boolean {
	return appName === undefined && /^\d+(\.\d+){3}$/.test(readString(version));
}

function createIdentityError(status: Unverified<SystemStatusWire>): ServiceError {
	if (isOutdatedVersion(status))
		return new ServiceError("wrong_application", { reason: "version_too_old" });
	return new ServiceError("wrong_application", { detectedType: readApplicationType(status) });
}

/** An application with another API prefix accepts its own key and answers 404 on `api.prefix`. */
async function assertNoOtherApplication(api: ServarrApi, signal?: AbortSignal): Promise<void> {
	const otherPrefix =
		api.prefix === API_PREFIXES.sonarr ? API_PREFIXES.lidarr : API_PREFIXES.sonarr;
	for (const prefix of [otherPrefix, UNVERSIONED_API_PREFIX]) {
		const response = await api.http.send(`${prefix}/system/status`, { signal });
		const status = readObject<SystemStatusWire>(tryParseJson(response));
		if (readApplicationType(status) || isOutdatedVersion(status)) throw createIdentityError(status);
	}
}

async function getStatus(api: ServarrApi, signal?: AbortSignal): Promise<{ version: string }> {
	const response = await api.http.send(`${api.prefix}/system/status`, { signal });
	if (response.status === 404) await assertNoOtherApplication(api, signal);
	if (response.status === 400 && isHtml(response) && /invalid hostname/i.test(response.text))
		throw new ServiceError("host_not_allowed", { httpStatus: 400 });
	assertSuccess(response, readServarrErrorMessage);
	const status = parseObject<SystemStatusWire>(response);
	if (readApplicationType(status) !== api.type) throw createIdentityError(status);
	api.version = readString(status.version);
	return { version: api.version };
}

function mapHealthIssue(instanceId: string, raw: Unverified<HealthWire>): HealthIssue {
	return {
		instanceId,
		source: readString(raw.source),
		severity: readEnum(raw.type, SEVERITIES, "warning"),
		message: readString(raw.message),
		helpUrl: readOptionalString(raw.wikiUrl),
	};
}

export async function listDisks(api: ServarrApi, signal?: AbortSignal): Promise<Disk[]> {
	return (await api.requestObjects<DiskSpaceWire>("/diskspace", { signal })).map((raw) => ({
		label: readOptionalString(raw.path) ?? readString(raw.label),
		freeBytes: readNumber(raw.freeSpace),
		totalBytes: readOptionalNumber(raw.totalSpace),
	}));
}

/** Status, health, upkeep and webhooks, which all four applications serve alike. */
export function createSystemOperations(api: ServarrApi): ServiceClient {
	return {
		getStatus: (signal) => getStatus(api, signal),
		async listHealthIssues(signal) {
			const issues = await api.requestObjects<HealthWire>("/health", { signal });
			return issues
				.filter((raw) => raw.type !== "ok")
				.map((raw) => mapHealthIssue(api.instanceId, raw));
		},
		upkeep: createUpkeepOperations(api),
		webhooks: createWebhookOperations(api),
	};
}
