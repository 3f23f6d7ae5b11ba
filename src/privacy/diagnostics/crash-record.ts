import type { BackendSchemas } from "~/api/backend/client";

export type CrashRecord = BackendSchemas["CrashRecord"];

export const MAX_FRAME_COUNT = 25;

/** `Error.name` can hold arbitrary text, so only these names are reported. */
const ERROR_NAMES = new Set([
	"AggregateError",
	"BackendError",
	"EvalError",
	"RangeError",
	"ReferenceError",
	"ServiceError",
	"SyntaxError",
	"TypeError",
	"URIError",
]);

/** Each captures the function name, the line and the column, and skips the file's address. */
const FRAME_PATTERNS = [
	// Hermes and V8.
	/^ +at (?:async |new )?(?:([\w$<>.?]{1,100})(?: \[as \w+\])? \()?.*:(\d{1,9}):(\d{1,9})\)?$/,
	// Firefox and Safari.
	/^([\w$<>.?]{0,100})@.*:(\d{1,9}):(\d{1,9})$/,
];

/** `renderRow#1.20345`: with the build's source map, the line and column give the source position. */
function parseFrame(line: string): string[] {
	const match = FRAME_PATTERNS.map((pattern) => pattern.exec(line)).find(Boolean);
	return match ? [`${match[1] || "<anonymous>"}#${match[2]}.${match[3]}`] : [];
}

function listFrames({ name, message, stack }: Error): string[] {
	if (typeof stack !== "string") return [];
	// The stack starts with the message, whose lines can look like frames.
	const headerLines = new Set([`${name}: ${message}`, String(message)].join("\n").split("\n"));
	return stack
		.split("\n")
		.filter((line) => !headerLines.has(line))
		.flatMap(parseFrame)
		.slice(0, MAX_FRAME_COUNT);
}

/**
 * Reads the error's type and code positions, never its message.
 * `routeName` is the route's file name, such as `title/[instanceId]/[titleId]`, and never a URL.
 */
export function createCrashRecord(error: unknown, routeName: string | null): CrashRecord {
	const screen = /^[a-z][a-z-]{0,63}/.exec(routeName ?? "")?.[0] ?? null;
	if (!(error instanceof Error)) return { errorName: "NonError", screen, frames: [] };
	const errorName = ERROR_NAMES.has(error.name) ? error.name : "Error";
	return { errorName, screen, frames: listFrames(error) };
}
