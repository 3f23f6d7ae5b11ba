import type { CleanupAction } from "~/models/storage/cleanup-plan";
import { getTitlesQuery } from "~/queries/library/titles";
import { cleanUpWrite } from "~/queries/storage/cleanup-writes";
import { sendPlanned } from "../send-planned";
import { createChoices, readEntry } from "../storage-device";
import { observeValue, type WriteCase } from "../write-case";

function createCleanupCase(action: CleanupAction, hasOverlay: boolean): WriteCase {
	return {
		write: cleanUpWrite,
		variant: action,
		fakes: ["radarr"],
		requestPattern: /^DELETE /,
		async prepare({ runtime, instanceIds }) {
			const entry = await readEntry(runtime, instanceIds.radarr, "Low Tide");
			const send = () => sendPlanned(runtime, cleanUpWrite, [entry], createChoices({ action }));
			return {
				send,
				observed: observeValue(
					(device) => getTitlesQuery(device, instanceIds.radarr),
					(titles) => titles.some(({ title, hasFile }) => title === "Low Tide" && hasFile),
				),
				before: true,
				after: false,
				hasOverlay,
				secondTap: { send, after: false },
			};
		},
	};
}

export const WRITE_CASES: WriteCase[] = [
	createCleanupCase("delete_files", false),
	createCleanupCase("delete_titles", true),
];
