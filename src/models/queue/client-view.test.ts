import { createRow, USENET_HISTORY } from "../../../dev/testing/queue-records";
import { filterHistoryRows, isSameSpeedLimit, sumRemainingBytes } from "./client-view";

test.each([
	["all", ["completed", "warning", "failed"]],
	["completed", ["completed", "warning"]],
	["failed", ["failed"]],
] as const)("the history filter %s keeps the states %j", (filter, expectedStates) => {
	const rows = (["completed", "warning", "failed"] as const).map((state) =>
		createRow({ ...USENET_HISTORY, state }),
	);
	expect(filterHistoryRows(rows, filter).map(({ state }) => state)).toEqual(expectedStates);
});

test.each([
	["a paused job", { state: "paused" }, 600],
	["a failed job", { state: "failed" }, 0],
	["a job that was repaired without its missing articles", USENET_HISTORY, 0],
] as const)("the remaining size of %s", (_name, fields, expectedBytes) => {
	const row = createRow({ ...fields, sizeBytes: 1000, downloadedBytes: 400 });
	expect(sumRemainingBytes([row])).toBe(expectedBytes);
});

test("a speed limit that the client rounded to kibibytes equals its preset", () => {
	expect(isSameSpeedLimit(2_000_000, 1_953 * 1024)).toBe(true);
});
