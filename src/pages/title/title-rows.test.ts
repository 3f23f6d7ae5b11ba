import { createTitle } from "../../../dev/testing/create-title";
import { createEntryRows } from "./title-rows";

test("lists a film's file from its library entry", () => {
	expect(createEntryRows(createTitle({ sizeBytes: 4e9 }))).toMatchObject([
		{ type: "filesHeading" },
		{ type: "file", file: { sizeBytes: 4e9 } },
	]);
});

test("lists the absence of a film's file from its library entry", () => {
	expect(createEntryRows(createTitle({ hasFile: false }))).toMatchObject([
		{ type: "filesHeading" },
		{ type: "noFile" },
	]);
});

test("lists nothing from the library entry of a series", () => {
	expect(createEntryRows(createTitle({ kind: "series" }))).toEqual([]);
});
