import {
	createDownload,
	createRemovalTarget,
	createRow,
	createTorrent,
	SEEDING,
} from "../../../dev/testing/queue-records";
import type { CrossSeed } from "./cross-seeds";
import { planRemoval } from "./queue-removal";
import { DEFAULT_REMOVAL_CHOICES, type RemovalTarget } from "./row-removal";

const OWED = { ...SEEDING, torrent: createTorrent({ isPrivate: true }) };

function planDeletion(targets: RemovalTarget[]) {
	const state = { targets, trackerRules: {}, uncheckedClientIds: [], importerIds: [] };
	return planRemoval(state, { ...DEFAULT_REMOVAL_CHOICES, deleteData: true });
}

function createTarget(id: string, ...crossSeeds: CrossSeed[]): RemovalTarget {
	return createRemovalTarget(createRow({ id, ...SEEDING }), { crossSeeds });
}

test("a selection skips a torrent whose files a torrent with a debt uses", () => {
	const crossSeed = { download: createDownload({ id: "owed", ...OWED }), sharesAllFiles: true };
	expect(planDeletion([createTarget("shared", crossSeed), createTarget("free")])).toMatchObject({
		deletionKeys: ["client/free"],
		protectedDebts: [{ download: crossSeed.download }],
	});
});

test("a cross-seed in another client is named and stays", () => {
	const download = createDownload({ instanceId: "other", ...SEEDING });
	const plan = planDeletion([createTarget("first", { download, sharesAllFiles: true })]);
	expect(plan.affectedTorrents).toMatchObject([{ download, isRemoved: false }]);
});

test("a cross-seed that is selected too is no further consequence", () => {
	const download = createDownload({ id: "second", ...SEEDING });
	const plan = planDeletion([
		createTarget("first", { download, sharesAllFiles: true }),
		createTarget("second"),
	]);
	expect(plan.affectedTorrents).toEqual([]);
});
