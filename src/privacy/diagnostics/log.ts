import { atom } from "jotai";
import { array, object } from "yup";
import type { FailureKind } from "~/models/failure";
import type { ServiceType } from "~/models/instances/instance";
import type { Store } from "~/state/dependencies";
import { createStoredAtom } from "~/state/stored-atom";
import { type CrashRecord, createCrashRecord } from "./crash-record";

export const MAX_CRASH_COUNT = 20;
const MAX_SAMPLE_COUNT = 15;

/** The operations whose duration is reported. Apart from `launch`, each is the resource of a query key. */
export const TIMED_OPERATIONS = [
	"launch",
	"titles",
	"title",
	"calendar",
	"queueItems",
	"downloads",
	"history",
	"lookup",
	"indexerSearch",
	"titleReleases",
	"healthIssues",
	"indexers",
	"requests",
	"streamActivity",
] as const;

type TimedOperation = (typeof TIMED_OPERATIONS)[number];

export type ErrorEntry = { kind: FailureKind; serviceType: ServiceType | null; count: number };

export type TimingEntry = {
	operation: TimedOperation;
	serviceType: ServiceType | null;
	count: number;
	maxMs: number;
	/** The latest durations, for the median. */
	samplesMs: number[];
};

export type DiagnosticsLog = {
	crashes: CrashRecord[];
	errors: ErrorEntry[];
	timings: TimingEntry[];
};

export const EMPTY_LOG: DiagnosticsLog = { crashes: [], errors: [], timings: [] };

/** Null while diagnostics are off. It is written synchronously, so it survives a fatal error. */
export const diagnosticsLogAtom = createStoredAtom<DiagnosticsLog | null>({
	key: "diagnostics",
	schema: object({
		crashes: array().required(),
		errors: array().required(),
		timings: array().required(),
	}).nullable(),
	defaultValue: null,
	inventoryId: "diagnostics_log",
	isCopied: false,
	isRecoverable: true,
});

/** Switching diagnostics off discards what was collected. */
export const areDiagnosticsEnabledAtom = atom(
	(get) => get(diagnosticsLogAtom) !== null,
	(_get, set, isEnabled: boolean) =>
		set(diagnosticsLogAtom, (log) => (isEnabled ? (log ?? EMPTY_LOG) : null)),
);

function updateLog(store: Store, update: (log: DiagnosticsLog) => Partial<DiagnosticsLog>): void {
	const log = store.get(diagnosticsLogAtom);
	if (log) store.set(diagnosticsLogAtom, { ...log, ...update(log) });
}

export function clearLog(store: Store): void {
	updateLog(store, () => EMPTY_LOG);
}

export function recordCrash(store: Store, error: unknown, routeName: string | null): void {
	updateLog(store, ({ crashes }) => ({
		crashes: [...crashes, createCrashRecord(error, routeName)].slice(-MAX_CRASH_COUNT),
	}));
}

export function recordError(
	store: Store,
	kind: FailureKind,
	serviceType: ServiceType | null,
): void {
	updateLog(store, ({ errors }) => {
		const previous = errors.find(
			(entry) => entry.kind === kind && entry.serviceType === serviceType,
		);
		const entry = { kind, serviceType, count: (previous?.count ?? 0) + 1 };
		return { errors: [...errors.filter((other) => other !== previous), entry] };
	});
}

export function recordTiming(
	store: Store,
	operation: TimedOperation,
	serviceType: ServiceType | null,
	durationMs: number,
): void {
	updateLog(store, ({ timings }) => {
		const previous = timings.find(
			(entry) => entry.operation === operation && entry.serviceType === serviceType,
		);
		const sampleMs = Math.round(durationMs);
		const entry = {
			operation,
			serviceType,
			count: (previous?.count ?? 0) + 1,
			maxMs: Math.max(previous?.maxMs ?? 0, sampleMs),
			samplesMs: [...(previous?.samplesMs ?? []), sampleMs].slice(-MAX_SAMPLE_COUNT),
		};
		return { timings: [...timings.filter((other) => other !== previous), entry] };
	});
}
