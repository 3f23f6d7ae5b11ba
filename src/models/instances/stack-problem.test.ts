import type { Instance } from "./instance";
import { type InstanceCondition, isLowOnSpace, listStackProblems } from "./stack-problem";

function createCondition(id: string, overrides: Partial<InstanceCondition>): InstanceCondition {
	return {
		instance: { id } as Instance,
		failure: null,
		healthIssues: [],
		disks: [],
		pendingRequestCount: 0,
		openIssueCount: 0,
		...overrides,
	};
}

const warning = {
	instanceId: "a",
	source: "IndexerStatusCheck",
	severity: "warning",
	message: "Indexers unavailable",
	helpUrl: null,
} as const;

test.each([
	[20e9, 1e12, true],
	[80e9, 1e12, false],
	[900e9, 40e12, false],
	[0.4e9, 0.5e9, false],
	[5e9, null, true],
])("%d free bytes of %s are low on space: %s", (freeBytes, totalBytes, expected) => {
	expect(isLowOnSpace({ label: "/data", freeBytes, totalBytes })).toBe(expected);
});

test("lists a disk that two services report once", () => {
	const disks = [{ label: "/data", freeBytes: 1e9, totalBytes: 1e12 }];
	expect(
		listStackProblems([createCondition("a", { disks }), createCondition("b", { disks })], []),
	).toMatchObject([{ type: "low_disk" }]);
});

test("lists a failed instance without its cached warnings", () => {
	const condition = createCondition("a", { failure: { kind: "timeout" }, healthIssues: [warning] });
	expect(listStackProblems([condition], [])).toMatchObject([{ type: "instance_failed" }]);
});

test("does not list a notice", () => {
	expect(
		listStackProblems(
			[createCondition("a", { healthIssues: [{ ...warning, severity: "notice" }] })],
			[],
		),
	).toEqual([]);
});

test("lists the open issues of a Seerr", () => {
	expect(listStackProblems([createCondition("a", { openIssueCount: 2 })], [])).toMatchObject([
		{ type: "open_issues", openCount: 2 },
	]);
});

describe("a failing indexer", () => {
	function createReporter(type: Instance["type"], indexerNames: string): InstanceCondition {
		const message = `Indexers unavailable due to failures: ${indexerNames}`;
		return createCondition(type, {
			instance: { id: type, type } as Instance,
			healthIssues: [{ ...warning, message }],
		});
	}

	test("is listed once, with Prowlarr's warning, when a manager reports it too", () => {
		const conditions = [
			createReporter("radarr", "Driftwood (Prowlarr)"),
			createReporter("prowlarr", "Tidepool, Driftwood"),
		];
		expect(listStackProblems(conditions, [])).toMatchObject([{ instance: { type: "prowlarr" } }]);
	});

	test("that only a manager has keeps that manager's warning", () => {
		const conditions = [
			createReporter("radarr", "Driftwood (Prowlarr), Own"),
			createReporter("prowlarr", "Driftwood"),
		];
		expect(listStackProblems(conditions, [])).toHaveLength(2);
	});
});
