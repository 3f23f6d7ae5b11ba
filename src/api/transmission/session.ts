import { readNonNegative, toLimitUnits } from "../downloads/fields";
import { readNumber, readObject, readString, type Unverified } from "../http/decode";
import { toFailure } from "../http/service-error";
import type { TransmissionRpc } from "./rpc";
import type { FreeSpaceWire, SessionWire, UnitsWire } from "./wire-types";

type Direction = "down" | "up";

type SpeedSettings = {
	isAlternativeSpeedOn: boolean;
	bytesPerUnit: number;
	speedLimitBps: number | null;
	uploadLimitBps: number | null;
};

type FreeSpace = { path: string; freeBytes: number | null; totalBytes: number | null };

const SPEED_FIELDS: (keyof SessionWire)[] = [
	"speed-limit-down",
	"speed-limit-down-enabled",
	"speed-limit-up",
	"speed-limit-up-enabled",
	"alt-speed-down",
	"alt-speed-up",
	"alt-speed-enabled",
	"units",
];

export async function requestSpeedSettings(rpc: TransmissionRpc): Promise<SpeedSettings> {
	const session = await rpc.call<SessionWire>("session-get", { fields: SPEED_FIELDS });
	const isAlternativeSpeedOn = session["alt-speed-enabled"] === true;
	const bytesPerUnit = readNumber(readObject<UnitsWire>(session.units)["speed-bytes"]) || 1000;
	function readLimit(direction: Direction): number | null {
		if (isAlternativeSpeedOn) return readNumber(session[`alt-speed-${direction}`]) * bytesPerUnit;
		const isLimited = session[`speed-limit-${direction}-enabled`] === true;
		return isLimited ? readNumber(session[`speed-limit-${direction}`]) * bytesPerUnit : null;
	}
	return {
		isAlternativeSpeedOn,
		bytesPerUnit,
		speedLimitBps: readLimit("down"),
		uploadLimitBps: readLimit("up"),
	};
}

/** Sets the limit of the active speed mode. The alternative mode always has one, so null ends that mode. */
export async function setSessionLimit(
	rpc: TransmissionRpc,
	direction: Direction,
	limitBps: number | null,
): Promise<void> {
	const enabledField = `speed-limit-${direction}-enabled`;
	if (limitBps === null) {
		await rpc.call("session-set", { [enabledField]: false, "alt-speed-enabled": false });
		return;
	}
	const { isAlternativeSpeedOn, bytesPerUnit } = await requestSpeedSettings(rpc);
	const limit = toLimitUnits(limitBps, bytesPerUnit);
	await rpc.call(
		"session-set",
		isAlternativeSpeedOn
			? { [`alt-speed-${direction}`]: limit }
			: { [`speed-limit-${direction}`]: limit, [enabledField]: true },
	);
}

/** `freeBytes` is null when the download directory does not exist. */
export async function requestFreeSpace(
	rpc: TransmissionRpc,
	signal?: AbortSignal,
): Promise<FreeSpace> {
	const session = await rpc.call<SessionWire>(
		"session-get",
		{ fields: ["download-dir"] },
		{ signal },
	);
	const path = readString(session["download-dir"]);
	const space = await rpc
		.call<FreeSpaceWire>("free-space", { path }, { signal })
		.catch((error): Unverified<FreeSpaceWire> => {
			if (toFailure(error).kind === "request_rejected") return {};
			throw error;
		});
	return {
		path,
		freeBytes: readNonNegative(space["size-bytes"]),
		totalBytes: readNonNegative(space.total_size),
	};
}
