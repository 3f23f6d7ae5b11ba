import type { BackendSchemas } from "~/api/backend/client";
import { encodeMultipart } from "~/api/http/multipart";
import type { DeviceInfo } from "~/platform/device/types";
import { callBackendAnonymously } from "~/queries/account/backend";
import type { AppRuntime } from "~/runtime/app-runtime";
import { clearLog, type DiagnosticsLog, type ErrorEntry, type TimingEntry } from "./log";

/** The server's schema, with the closed sets of values that the app puts in its text fields. */
export type DiagnosticReport = Omit<BackendSchemas["DiagnosticReport"], "errors" | "timings"> & {
	errors: ErrorEntry[];
	timings: (Omit<TimingEntry, "samplesMs"> & { medianMs: number })[];
};

function getMedian(values: number[]): number {
	return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

/** Removes the build suffix that some vendors add to `version`, because it could identify a device. */
function shortenVersion(version: string): string {
	return /^\d{1,4}(\.\d{1,4}){0,2}/.exec(version)?.[0] ?? "";
}

/** Copies each field by name, so that a new field of the log is not uploaded unless it is added here. */
export function buildReport(log: DiagnosticsLog, device: DeviceInfo): DiagnosticReport {
	return {
		appVersion: shortenVersion(device.appVersion),
		platform: device.platform,
		osVersion: shortenVersion(device.osVersion),
		crashes: log.crashes.map(({ errorName, screen, frames }) => ({ errorName, screen, frames })),
		errors: log.errors
			.map(({ kind, serviceType, count }) => ({ kind, serviceType, count }))
			.sort((first, second) => second.count - first.count),
		timings: log.timings
			.map(({ operation, serviceType, count, samplesMs, maxMs }) => ({
				operation,
				serviceType,
				count,
				medianMs: getMedian(samplesMs),
				maxMs,
			}))
			.sort((first, second) => second.medianMs - first.medianMs),
	};
}

export function isReportEmpty({ crashes, errors, timings }: DiagnosticReport): boolean {
	return crashes.length + errors.length + timings.length === 0;
}

/** The text that the preview shows and the upload contains. */
export function formatReport(report: DiagnosticReport): string {
	return JSON.stringify(report, null, 2);
}

/** Uploads `report` without the session token, then empties the log. */
export async function sendReport(runtime: AppRuntime, report: DiagnosticReport): Promise<void> {
	const text = formatReport(report);
	const file = { fieldName: "report", name: "report.json", bytes: new TextEncoder().encode(text) };
	const { contentType, bytes } = encodeMultipart({}, file);
	await callBackendAnonymously(runtime, (api) =>
		api.POST("/diagnostics", {
			body: { report: text },
			bodySerializer: () => new TextDecoder().decode(bytes),
			headers: { "Content-Type": contentType },
		}),
	);
	clearLog(runtime.store);
}
