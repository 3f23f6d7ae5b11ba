import { MAX_TITLE_COUNT, mapLibraryResponse } from "./library-response";

const OVERVIEW = "x".repeat(5_000);

function parseText(text: string) {
	return mapLibraryResponse({ status: 200, getHeader: () => null, text }, (raw) => raw);
}

function createRecords(count: number, fields = {}) {
	return Array.from({ length: count }, (_, id) => ({ title: `Movie ${id}`, ...fields, id }));
}

test.each([
	["compact JSON", { overview: OVERVIEW }, undefined],
	["indented JSON", { overview: OVERVIEW }, 2],
	["nested records that start alike", { overview: OVERVIEW, aliases: createRecords(3) }, undefined],
	["a record's start inside a string", { overview: `${OVERVIEW},{"title":1}` }, undefined],
])("returns every record of a large library with %s", async (_label, fields, indentation) => {
	const records = createRecords(700, fields);
	expect(await parseText(JSON.stringify(records, null, indentation))).toEqual(records);
});

test("lets a timer run while it parses a large library", async () => {
	const onTimer = jest.fn();
	setTimeout(onTimer);
	await parseText(JSON.stringify(createRecords(700, { overview: OVERVIEW })));
	expect(onTimer).toHaveBeenCalled();
});

test("rejects a large library whose end is missing", async () => {
	const text = JSON.stringify(createRecords(700, { overview: OVERVIEW })).slice(0, -1);
	await expect(parseText(text)).rejects.toMatchObject({ kind: "invalid_response" });
});

test("accepts MAX_TITLE_COUNT titles", async () => {
	const titles = await parseText(JSON.stringify(createRecords(MAX_TITLE_COUNT)));
	expect(titles.length).toBe(MAX_TITLE_COUNT);
});

test("refuses one title more than MAX_TITLE_COUNT", async () => {
	await expect(parseText(JSON.stringify(createRecords(MAX_TITLE_COUNT + 1)))).rejects.toMatchObject(
		{
			kind: "too_many_titles",
		},
	);
});
