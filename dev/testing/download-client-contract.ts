import { SERVICES } from "~/api/registry";
import type { FakeClientName } from "../fake-servers/download-store";
import { defineAddingTests } from "./download-contract/adding";
import { type ContractTarget, setUpContract } from "./download-contract/context";
import { defineQueueTests } from "./download-contract/queue";
import { defineSeedingTests } from "./download-contract/seeding";
import { defineTorrentActionTests } from "./download-contract/torrent-actions";
import { defineUsenetTests } from "./download-contract/usenet";

export { createDownloadClient } from "./download-contract/context";

/** The two parts take about equally long, and can run at once against two daemons. */
export type ContractPart = "common" | "protocol";

/** The behaviour that every `DownloadClient` has, against a fake and against the real daemon. */
export function defineContractTests(
	type: FakeClientName,
	target: ContractTarget,
	parts: ContractPart[] = ["common", "protocol"],
): void {
	const context = setUpContract(type, target);
	if (parts.includes("common")) {
		defineQueueTests(context);
		defineAddingTests(context);
	}
	if (!parts.includes("protocol")) return;
	if (SERVICES[type].protocol === "usenet") {
		defineUsenetTests(context);
	} else {
		defineSeedingTests(context);
		defineTorrentActionTests(context);
	}
}
