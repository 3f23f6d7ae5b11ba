import {
	createRemovalTarget,
	createRow,
	LISTENARR,
	SEEDING,
	USENET_HISTORY,
} from "../../../dev/testing/queue-records";
import { canChooseDataRemoval, DEFAULT_REMOVAL_CHOICES, planRowRemoval } from "./row-removal";

const KEEP_DATA = DEFAULT_REMOVAL_CHOICES;
const DELETE_DATA = { ...KEEP_DATA, deleteData: true };
const KEEP = { deleteData: false };
const DELETE = { deleteData: true };

test.each([
	["a joined row", KEEP_DATA, "files_kept", {}, {}, KEEP, false],
	["a joined row", DELETE_DATA, "files_deleted", {}, {}, DELETE, false],
	["an unjoined item", KEEP_DATA, "stays_in_client", null, {}, null, false],
	["an unjoined item", DELETE_DATA, "files_deleted", null, {}, null, true],
	["a joined Listenarr row", KEEP_DATA, "files_kept", {}, LISTENARR, KEEP, false],
	["a joined Listenarr row", DELETE_DATA, "files_deleted", {}, LISTENARR, DELETE, false],
	["an unjoined Listenarr item", DELETE_DATA, "files_kept", null, LISTENARR, null, true],
	["a delayed release", DELETE_DATA, "nothing_downloaded", null, { stage: "delayed" }, null, false],
	["a completed Usenet job", DELETE_DATA, "files_kept", USENET_HISTORY, null, KEEP, undefined],
	["a tracked completed Usenet job", DELETE_DATA, "files_deleted", USENET_HISTORY, {}, null, true],
	[
		"a started NZBGet job",
		KEEP_DATA,
		"finished_files_kept",
		{ dataRemoval: "unfinished_files" },
		null,
		KEEP,
		undefined,
	],
	[
		"a started NZBGet job",
		DELETE_DATA,
		"files_deleted",
		{ dataRemoval: "unfinished_files" },
		null,
		DELETE,
		undefined,
	],
	[
		"a failed NZBGet job",
		KEEP_DATA,
		"files_deleted",
		{ dataRemoval: "always" },
		null,
		DELETE,
		undefined,
	],
] as const)(
	"removing %s with %j gives %s",
	(_name, choices, effect, download, item, clientRequest, removeFromClient) => {
		const removal = planRowRemoval(createRemovalTarget(createRow(download, item)), choices);
		expect(removal).toMatchObject({ effect, clientRequest });
		expect(removal.managerRequest?.removeFromClient).toBe(removeFromClient);
	},
);

test.each(["never", "always"] as const)(
	"offers no choice when dataRemoval is %s",
	(dataRemoval) => {
		expect(canChooseDataRemoval(createRemovalTarget(createRow({ dataRemoval })))).toBe(false);
	},
);

test("offers no deletion for an item that matches several downloads", () => {
	const target = createRemovalTarget(createRow(null, {}), { isAmbiguous: true });
	expect(canChooseDataRemoval(target)).toBe(false);
});

describe("blocklisting while keeping the files", () => {
	const BLOCKLIST = { ...KEEP_DATA, blocklist: "blocklist" } as const;
	const USENET_ROW = createRow({ protocol: "usenet" }, { protocol: "usenet" });
	const createSettings = (removesFailed: boolean, redownloadsFailed = false) => ({
		clients: [{ name: "qBittorrent", removesCompleted: true, removesFailed }],
		redownloadsFailed,
	});

	test.each([
		["a Usenet job that the manager would delete", "history", USENET_ROW, createSettings(true)],
		["a Usenet job that the manager would keep", "queue", USENET_ROW, createSettings(false)],
		["a Usenet job with unreadable settings", "history", USENET_ROW, null],
		["a running torrent", "queue", createRow({}, {}), createSettings(true)],
		["a completed torrent", "history", createRow(SEEDING, {}), createSettings(true)],
		["a Listenarr item", null, createRow(null, LISTENARR), null],
	] as const)("%s uses the method %s", (_name, expectedMethod, row, settings) => {
		expect(planRowRemoval(createRemovalTarget(row, { settings }), BLOCKLIST).blocklistMethod).toBe(
			expectedMethod,
		);
	});

	test("announces the search that the manager starts by itself", () => {
		const target = createRemovalTarget(USENET_ROW, { settings: createSettings(true, true) });
		expect(planRowRemoval(target, BLOCKLIST).search).toBe("automatic");
	});
});
