import { getAgeMs } from "~/models/clock";
import { formatAge } from "./format";
import { t } from "./index";

/** `formatAge` for a timestamp of this device's clock, which is in the future after the clock is set back. */
export function formatStoredAge(timestamp: number, now: number): string {
	return Number.isFinite(getAgeMs(timestamp, now))
		? formatAge(timestamp, now)
		: t("instances.unknownAge");
}
