import { readNonNegative } from "../downloads/fields";
import { type JsonObject, readNumber, readObject, readString } from "../http/decode";
import { toFailure } from "../http/service-error";
import type { TransmissionRpc } from "./rpc";

const SPEED_FIELDS = [
	"speed-limit-down",
	"speed-limit-down-enabled",
	"alt-speed-down",
	"alt-speed-enabled",
	"units",
];

export async function requestSpeedSettings(rpc: TransmissionRpc) {
	const session = await rpc.call("session-get", { fields: SPEED_FIELDS });
	const isAlternativeSpeedOn = session["alt-speed-enabled"] === true;
	const bytesPerUnit = readNumber(readObject(session.units)["speed-bytes"]) || 1000;
	const isLimited = isAlternativeSpeedOn || session["speed-limit-down-enabled"] === true;
	const limit = readNumber(session[isAlternativeSpeedOn ? "alt-speed-down" : "speed-limit-down"]);
	return {
		isAlternativeSpeedOn,
		bytesPerUnit,
		speedLimitBps: isLimited ? limit * bytesPerUnit : null,
	};
}

/** `freeBytes` is null when the download directory does not exist. */
export async function requestFreeSpace(rpc: TransmissionRpc, signal?: AbortSignal) {
	const session = await rpc.call("session-get", { fields: ["download-dir"] }, { signal });
	const path = readString(session["download-dir"]);
	const space = await rpc.call("free-space", { path }, { signal }).catch((error): JsonObject => {
		if (toFailure(error).kind === "request_rejected") return {};
		throw error;
	});
	return {
		path,
		freeBytes: readNonNegative(space["size-bytes"]),
		totalBytes: readNonNegative(space.total_size),
	};
}
