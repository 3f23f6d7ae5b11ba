import { DAY_MS, HOUR_MS, MINUTE_MS } from "~/models/duration";
import { getRevalidationAgeMs } from "./library-freshness";

test.each([
	[500, "resume", false, MINUTE_MS],
	[500, "library_opened", true, MINUTE_MS],
	[5_000, "resume", false, DAY_MS],
	[5_000, "library_opened", false, 15 * MINUTE_MS],
	[5_000, "library_opened", true, HOUR_MS],
] as const)(
	"%d titles, %s, isCellular=%s: %d ms",
	(titleCount, trigger, isCellular, expectedMs) => {
		expect(getRevalidationAgeMs(titleCount, trigger, isCellular)).toBe(expectedMs);
	},
);
