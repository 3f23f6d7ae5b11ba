import { diagnosticsLogAtom } from "~/privacy/diagnostics/log";
import { accountAtom } from "~/state/account";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { announcedEventsAtom } from "~/state/announced-events";
import { byteUnitSystemAtom, themePreferenceAtom } from "~/state/appearance";
import { certificatePinsAtom } from "~/state/certificate-pins";
import { damagedValuesAtom } from "~/state/damaged-values";
import { dashboardLayoutAtom } from "~/state/dashboard-layout";
import type { Store } from "~/state/dependencies";
import { dismissedProblemsAtom } from "~/state/dismissed-problems";
import { formatVersionAtom } from "~/state/format-version";
import { instanceChecksAtom } from "~/state/instance-checks";
import { editedInstanceIdsAtom } from "~/state/instance-edits";
import { instancesAtom } from "~/state/instances";
import { libraryChoicesAtom } from "~/state/library-choices";
import {
	dismissedLapseAtom,
	enabledEventsAtom,
	hasPushTokenAtom,
	mutedInstanceIdsAtom,
	selectedModeAtom,
} from "~/state/notifications";
import { pauseAllRecordsAtom } from "~/state/pause-all";
import { queueSortAtom, seedingSortAtom, trackerRulesAtom } from "~/state/queue";
import {
	browserReceiptsAtom,
	knownWebhooksAtom,
	pushEndedAtAtom,
	unsentChangesAtom,
} from "~/state/relay";
import { readTimesAtom, seenEventsAtom } from "~/state/seen-events";
import { storedStaleMarksAtom } from "~/state/stale-marks";
import { diskSamplesAtom, unplayedPeriodAtom } from "~/state/storage";
import { clearSettingsAtom, type StoredAtom } from "~/state/stored-atom";

/** Every value of the settings store, in alphabetical order. A test fails when one is missing. */
export const STORED_ATOMS = [
	accountAtom,
	announcedEventsAtom,
	browserReceiptsAtom,
	byteUnitSystemAtom,
	certificatePinsAtom,
	dashboardLayoutAtom,
	damagedValuesAtom,
	diagnosticsLogAtom,
	diskSamplesAtom,
	dismissedLapseAtom,
	editedInstanceIdsAtom,
	enabledEventsAtom,
	dismissedProblemsAtom,
	formatVersionAtom,
	hasPushTokenAtom,
	instanceChecksAtom,
	instancesAtom,
	knownWebhooksAtom,
	lastAddChoicesAtom,
	libraryChoicesAtom,
	mutedInstanceIdsAtom,
	pauseAllRecordsAtom,
	pushEndedAtAtom,
	queueSortAtom,
	readTimesAtom,
	seedingSortAtom,
	seenEventsAtom,
	selectedModeAtom,
	storedStaleMarksAtom,
	themePreferenceAtom,
	trackerRulesAtom,
	unplayedPeriodAtom,
	unsentChangesAtom,
] as StoredAtom<unknown>[];

/** Empties the settings store, except for the values that set `isKeptOnErase`. */
export function eraseStoredValues(store: Store): void {
	const keptAtoms = STORED_ATOMS.filter(({ definition }) => definition.isKeptOnErase);
	const keptValues = new Map(keptAtoms.map((keptAtom) => [keptAtom, store.get(keptAtom)]));
	store.set(clearSettingsAtom);
	for (const [keptAtom, value] of keptValues) store.set(keptAtom, value);
}

/** Copies the text of each damaged value to `damagedValuesAtom`, then replaces it with its intact part. */
export async function recoverDamagedValues(store: Store): Promise<void> {
	for (const storedAtom of STORED_ATOMS.filter(({ definition }) => !definition.isRecoverable)) {
		const { value, damagedText } = store.get(storedAtom.decodedAtom);
		if (damagedText === null) continue;
		const { key } = storedAtom.definition;
		const damagedValue = { key, text: damagedText, isAcknowledged: false };
		store.set(damagedValuesAtom, (damagedValues) => [...damagedValues, damagedValue]);
		if (storedAtom !== damagedValuesAtom) store.set(storedAtom, value);
	}
}
