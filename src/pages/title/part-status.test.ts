import type { TitlePart } from "~/models/library/title";
import { describePart } from "./part-status";

const NOW = new Date(2027, 0, 10, 12).getTime();
const toInstant = (day: number, hour: number) => new Date(2027, 0, day, hour).toISOString();

const CONTEXT = { download: undefined, now: NOW, isTitleMonitored: true };

const EPISODE: TitlePart = {
	id: 1,
	number: "1",
	title: "Sign On",
	airsAt: toInstant(3, 21),
	durationSeconds: null,
	monitored: true,
	file: null,
};

test.each([
	[
		"on disk",
		{ file: { quality: "WEBDL-1080p", sizeBytes: 2.9e9, name: null } },
		"downloaded",
		/^WEBDL-1080p\s· 2.9\sGB$/,
	],
	["aired and monitored", {}, "missing", /^Missing\s· Aired /],
	["aired and unmonitored", { monitored: false }, "absent", /^Aired /],
	["later today", { airsAt: toInstant(10, 23) }, "upcoming", /^Airs today at /],
	["just after midnight", { airsAt: toInstant(11, 0) }, "upcoming", /^Airs tomorrow at /],
	["next week", { airsAt: toInstant(17, 21) }, "upcoming", /^Airs .*2027/],
	["with an unreadable date", { airsAt: "soon" }, "upcoming", /^No air date yet$/],
])("describes an episode %s", (_name, overrides, state, text) => {
	expect(describePart({ ...EPISODE, ...overrides }, CONTEXT)).toEqual({
		state,
		text: expect.stringMatching(text),
	});
});

test("an aired episode of an unmonitored series is not missing", () => {
	expect(describePart(EPISODE, { ...CONTEXT, isTitleMonitored: false })).toEqual({
		state: "absent",
		text: expect.stringMatching(/^Aired /),
	});
});
