import fc from "fast-check";
import { MAX_TITLE_COUNT, MAX_UNPARSED_LENGTH, mapLibraryResponse } from "./library-response";

const OVERVIEW = "x".repeat(5_000);

function createResponse(text: string, chunkLength = 65_536) {
	const response = {
		status: 200,
		offset: 0,
		async readTextChunk() {
			const chunk = text.slice(response.offset, response.offset + chunkLength);
			response.offset += chunk.length;
			return chunk || null;
		},
	};
	return response;
}

function parseText(text: string, chunkLength?: number) {
	return mapLibraryResponse(createResponse(text, chunkLength), (raw) => raw);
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

test("returns what JSON.parse returns, wherever the chunks end", async () => {
	const nestedRecords = fc.array(fc.record({ title: fc.string() }), { maxLength: 3 });
	const record = fc.record({ title: fc.jsonValue(), aliases: nestedRecords }, { requiredKeys: [] });
	await fc.assert(
		fc.asyncProperty(fc.array(record), fc.integer({ min: 1, max: 40 }), async (records, length) => {
			const text = JSON.stringify(records);
			expect(await parseText(text, length)).toEqual(JSON.parse(text));
		}),
		{ seed: 1 },
	);
});

test("maps a record before the rest of the body has been read", async () => {
	const response = createResponse(JSON.stringify(createRecords(700, { overview: OVERVIEW })));
	const [offsetAtFirstRecord] = await mapLibraryResponse(response, () => response.offset);
	expect(offsetAtFirstRecord).toBe(65_536);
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

test("rejects a library with a malformed record", async () => {
	const text = JSON.stringify(createRecords(9)).replace('"id":4', '"id":');
	await expect(parseText(text, 16)).rejects.toMatchObject({ kind: "invalid_response" });
});

test("reports a web page as a login page", async () => {
	await expect(parseText("<!doctype html><html></html>")).rejects.toMatchObject({
		kind: "login_page",
	});
});

test("refuses a record that is longer than MAX_UNPARSED_LENGTH", async () => {
	const text = JSON.stringify(createRecords(1, { overview: "x".repeat(MAX_UNPARSED_LENGTH) }));
	await expect(parseText(text)).rejects.toMatchObject({ kind: "response_too_large" });
});

test("accepts MAX_TITLE_COUNT titles", async () => {
	const titles = await parseText(JSON.stringify(createRecords(MAX_TITLE_COUNT)));
	expect(titles.length).toBe(MAX_TITLE_COUNT);
});

test("refuses one title more than MAX_TITLE_COUNT", async () => {
	const text = JSON.stringify(createRecords(MAX_TITLE_COUNT + 1));
	await expect(parseText(text)).rejects.toMatchObject({ kind: "too_many_titles" });
});
