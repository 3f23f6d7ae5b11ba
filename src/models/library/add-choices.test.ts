import { getRememberedChoices, resolveAddChoices } from "./add-choices";
import type { AddOptions } from "./lookup";

const options: AddOptions = {
	qualityProfiles: [
		{ id: 1, name: "Any" },
		{ id: 4, name: "Ultra-HD" },
	],
	rootFolders: [
		{ path: "/movies", freeBytes: null },
		{ path: "/archive", freeBytes: null },
	],
	fields: [
		{
			key: "monitor",
			defaultValue: "movieOnly",
			options: [
				{ value: "movieOnly", name: null },
				{ value: "none", name: null },
			],
		},
	],
};

test("keeps the earlier choices", () => {
	const preferred = {
		qualityProfileId: 4,
		rootFolderPath: "/archive",
		fields: { monitor: "none" },
		searchNow: false,
	};
	expect(resolveAddChoices(options, preferred)).toEqual(preferred);
});

test("replaces choices that the instance no longer offers", () => {
	const preferred = {
		qualityProfileId: 9,
		rootFolderPath: "/removed",
		fields: { monitor: "pilot" },
	};
	expect(resolveAddChoices(options, preferred)).toMatchObject({
		qualityProfileId: 1,
		rootFolderPath: "/movies",
		fields: { monitor: "movieOnly" },
	});
});

test("returns null when the instance has no root folder", () => {
	expect(resolveAddChoices({ ...options, rootFolders: [] })).toBeNull();
});

test("starts the next title monitored and without tags", () => {
	const lastChoices = {
		qualityProfileId: 4,
		rootFolderPath: "/archive",
		fields: { monitor: "none" },
		tagIds: [2],
		searchNow: true,
	};
	expect(resolveAddChoices(options, getRememberedChoices(lastChoices))).toEqual({
		...lastChoices,
		fields: { monitor: "movieOnly" },
		tagIds: undefined,
	});
});
