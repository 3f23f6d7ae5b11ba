import { createCrashRecord, MAX_FRAME_COUNT } from "./crash-record";

function createError(stack: string, message = "Night Signal is missing") {
	return Object.assign(new TypeError(message), { stack });
}

test.each([
	[
		"Hermes",
		"TypeError: Night Signal is missing\n    at renderRow (address at /data/app/main.jsbundle:1:20345)\n    at map (native)",
	],
	[
		"V8",
		"TypeError: Night Signal is missing\n    at async renderRow (http://nas.local:8080/index.js:1:20345)",
	],
	["Firefox and Safari", "renderRow@http://nas.local:8080/index.js:1:20345\nmap@[native code]"],
])("keeps the function and position of a frame from %s", (_engine, stack) => {
	expect(createCrashRecord(createError(stack), null).frames).toEqual(["renderRow#1.20345"]);
});

test("keeps the position of an anonymous frame", () => {
	const error = createError("TypeError: x\n    at http://nas.local/index.js:7:12", "x");

	expect(createCrashRecord(error, null).frames).toEqual(["<anonymous>#7.12"]);
});

test("skips a line of the message that looks like a frame", () => {
	const error = new Error("Import failed\n    at NightSignal (/data/tv/file.mkv:1:2)");

	expect(createCrashRecord(error, null).frames.join()).not.toContain("NightSignal");
});

test("limits the frames of a stack overflow", () => {
	const error = createError("    at recurse (index.js:1:1)\n".repeat(500));

	expect(createCrashRecord(error, null).frames).toHaveLength(MAX_FRAME_COUNT);
});

test("reports an unknown error name as Error", () => {
	const error = Object.assign(new Error(), { name: "NightSignal" });

	expect(createCrashRecord(error, null).errorName).toBe("Error");
});

test("reports nothing of a thrown value that is not an error", () => {
	expect(createCrashRecord("secret-key", null)).toEqual({
		errorName: "NonError",
		screen: null,
		frames: [],
	});
});

test.each([
	["title/[instanceId]/[titleId]", "title"],
	["missing-subtitles/[instanceId]", "missing-subtitles"],
	["(tabs)", null],
])("names the route %s as the screen %s", (routeName, expected) => {
	expect(createCrashRecord(new Error(), routeName).screen).toBe(expected);
});
