import { getIndexerState, type Indexer, isFailing, toIndexerTest } from "./indexer";

const WORKING = { enabled: true, backoffUntil: null } as Indexer;
const IN_BACKOFF = { enabled: true, backoffUntil: "2027-01-10T12:00:00Z" } as Indexer;

test.each([
	[{ passed: true, message: null }, "passed"],
	[{ passed: true, message: "VIP expires soon" }, "warned"],
	[{ passed: false, message: "Timed out" }, "failed"],
])("the result %j has the state %s", (result, expected) => {
	expect(toIndexerTest(result).state).toBe(expected);
});

test("a disabled indexer in backoff has the state disabled", () => {
	expect(getIndexerState({ ...IN_BACKOFF, enabled: false }, undefined)).toBe("disabled");
});

test.each([
	["passed", true],
	["warned", true],
	["testing", true],
	["untested", true],
] as const)("an indexer in backoff whose test is %s is failing: %s", (state, expected) => {
	expect(isFailing(IN_BACKOFF, { state })).toBe(expected);
});

test.each([
	["failed", true],
	["untested", false],
] as const)("an indexer without backoff whose test is %s is failing: %s", (state, expected) => {
	expect(isFailing(WORKING, { state })).toBe(expected);
});

test.each([
	[{ ...WORKING, enabled: false }, "disabled"],
	[IN_BACKOFF, "backoff"],
	[WORKING, "passed"],
])("after a passed test, the indexer %j has the state %s", (indexer, expected) => {
	expect(getIndexerState(indexer, { state: "passed" })).toBe(expected);
});
