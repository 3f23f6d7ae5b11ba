import { SERVICES } from "~/api/registry";
import type { ServiceType } from "~/models/instances/instance";
import type { FakeDownloadClient } from "../../../dev/fake-servers/fake-service";
import { defineContractTests } from "../../../dev/testing/download-client-contract";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createTorrentFile } from "../../../dev/testing/torrent-file";

const fakes = setUpFakeStack();

function createFileContent(type: ServiceType, name: string) {
	if (SERVICES[type].protocol === "usenet") return new TextEncoder().encode("<nzb></nzb>");
	return createTorrentFile({ name, pieceCount: 1, piece: Buffer.alloc(0) });
}

describe.each([
	["qbittorrent", "4.6.7"],
	["qbittorrent", "5.1.0"],
	["qbittorrent", "5.3.0"],
	["transmission", "3.00"],
	["transmission", "4.0.6"],
	["transmission", "4.1.4"],
	["deluge", "2.0.3"],
	["deluge", "2.2.0"],
	["sabnzbd", "3.2.1"],
	["sabnzbd", "4.5.3"],
	["nzbget", "21.0"],
	["nzbget", "25.4"],
] as const)("fake %s %s", (type, version) => {
	beforeEach(() => {
		fakes.stack.reset({ versions: { [type]: version } });
		const store = fakes.stack.downloads;
		for (const download of store.list(type)) store.remove(download, false);
	});

	defineContractTests(type, {
		createConnection: () => fakes.createConnection(type),
		createSource: (name, sourceType) =>
			sourceType === "link"
				? { type: "link", url: `https://example.org/${name}` }
				: { type: "file", name, bytes: createFileContent(type, name) },
		hasData: (name) =>
			!fakes.stack.downloads.removals.some(
				({ download, deletedData }) => download.name === name && deletedData,
			),
		restart: async () => fakes.stack.getService<FakeDownloadClient>(type).restart(),
	});
});
