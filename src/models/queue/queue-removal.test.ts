import { createRow, LISTENARR, USENET_HISTORY } from "../../../dev/testing/queue-records";
import { canChooseDataRemoval, planRemoval } from "./queue-removal";

const KEEP_DATA = { deleteData: false, blocklist: "none" } as const;
const DELETE_DATA = { deleteData: true, blocklist: "none" } as const;

test.each([
	["a joined row", KEEP_DATA, "files_kept", {}, {}, false, { deleteData: false }],
	["a joined row", DELETE_DATA, "files_deleted", {}, {}, true, null],
	["an unjoined item", KEEP_DATA, "stays_in_client", null, {}, false, null],
	["an unjoined item", DELETE_DATA, "files_deleted", null, {}, true, null],
	["a joined Listenarr row", KEEP_DATA, "files_kept", {}, LISTENARR, true, null],
	[
		"a joined Listenarr row",
		DELETE_DATA,
		"files_deleted",
		{},
		LISTENARR,
		false,
		{ deleteData: true },
	],
	["an unjoined Listenarr item", DELETE_DATA, "files_kept", null, LISTENARR, true, null],
	["a delayed release", DELETE_DATA, "nothing_downloaded", null, { stage: "delayed" }, false, null],
	[
		"a completed Usenet job",
		DELETE_DATA,
		"files_kept",
		USENET_HISTORY,
		null,
		undefined,
		{ deleteData: false },
	],
	["a tracked completed Usenet job", DELETE_DATA, "files_deleted", USENET_HISTORY, {}, true, null],
	[
		"a failed NZBGet job",
		KEEP_DATA,
		"files_deleted",
		{ dataRemoval: "always" },
		null,
		undefined,
		{ deleteData: false },
	],
] as const)(
	"removing %s with %j gives %s",
	(_name, choices, effect, download, item, removeFromClient, client) => {
		const plan = planRemoval(createRow(download, item), choices);
		expect([plan.effect, plan.manager?.removeFromClient, plan.client]).toEqual([
			effect,
			removeFromClient,
			client,
		]);
	},
);

test("does not ask a manager without a blocklist to blocklist", () => {
	const plan = planRemoval(createRow(null, LISTENARR), { ...KEEP_DATA, blocklist: "blocklist" });
	expect(plan.manager?.blocklist).toBe("none");
});

test.each(["never", "always"] as const)(
	"offers no choice when dataRemoval is %s",
	(dataRemoval) => {
		expect(canChooseDataRemoval(createRow({ dataRemoval }))).toBe(false);
	},
);
