import { readTrackerFailure, summarizeTrackers } from "./trackers";

test.each([
	["Unregistered torrent", "unregistered"],
	["Torrent not registered with this tracker", "unregistered"],
	["InfoHash not found.", "unregistered"],
	["Torrent has been deleted.", "unregistered"],
	["Trumped: a better release exists", "unregistered"],
	["Passkey not found", "failing"],
	["Host not found (authoritative)", "failing"],
	["Tracker gave HTTP response code 404 (Not Found)", "failing"],
])("reads the message %j as %s", (message, status) => {
	expect(readTrackerFailure(message).status).toBe(status);
});

test("removes a passkey that the tracker repeats", () => {
	expect(readTrackerFailure(`Invalid passkey (32 - ${"a1".repeat(16)})`).message).toBe(
		"Invalid passkey (32 - …)",
	);
});

const FAILING = { host: "a.example", status: "failing", message: "Timed out" } as const;

test("counts a torrent as working when one of its trackers works", () => {
	expect(
		summarizeTrackers([FAILING, { host: "b.example", status: "working", message: null }], true),
	).toEqual({
		trackerHost: "b.example",
		trackerStatus: "working",
		trackerMessage: null,
	});
});

test("does not count the tracker of a stopped torrent as failing", () => {
	expect(summarizeTrackers([FAILING], false).trackerStatus).toBe("waiting");
});
