import { useAtomValue } from "jotai";
import { useState } from "react";
import { Keyboard } from "react-native";
import { t } from "~/i18n";
import { joinNames } from "~/i18n/join-names";
import type { Failure } from "~/models/failure";
import { findInstanceAt } from "~/models/instances/related-address";
import { showToast } from "~/primitives/toast";
import type { InstanceDraft } from "~/queries/instances/instance-changes";
import { useCandidateConnection, useStackDiscovery } from "~/queries/instances/use-stack-discovery";
import { useRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import {
	type CandidateInput,
	createEntry,
	type SharedSettings,
	validateEntry,
} from "./candidate-entries";

/** Why the last attempt did not connect a candidate. */
export type CandidateProblem = { failure?: Failure; errors?: Record<string, string> };

/** A row with a problem can be outside the visible part of the list. */
function showProblemToast(names: string[], savedCount: number): void {
	if (names.length === 0) return;
	showToast({
		tone: "warning",
		title: t("setup.stack.notConnected", { names: joinNames(names) }),
		message: savedCount > 0 ? t("setup.saved", { count: savedCount }) : undefined,
	});
}

export function useStackSetup() {
	const { store, dependencies } = useRuntime();
	const { isBrowser } = dependencies.transport;
	const instances = useAtomValue(instancesAtom);
	const discovery = useStackDiscovery();
	const connection = useCandidateConnection();
	const [inputs, setInputs] = useState<Record<string, CandidateInput>>({});
	const [problems, setProblems] = useState<Record<string, CandidateProblem>>({});
	const [sharedSettings, setSharedSettings] = useState<SharedSettings>({
		sharesProxySecrets: false,
		sharesAwayHost: false,
	});

	const { candidates = [], proxySecrets = {} } = discovery.data ?? {};
	const entries = candidates
		.map((candidate) =>
			createEntry(candidate, inputs[candidate.id] ?? {}, sharedSettings, proxySecrets),
		)
		// While the search is repeated, its previous result still lists what has just been connected.
		.filter(
			({ candidate }) => !(candidate.isFound && findInstanceAt(instances, candidate.address)),
		);
	const selectedEntries = entries.filter(({ isSelected }) => isSelected);

	function changeInput(candidateId: string, change: CandidateInput): void {
		setInputs((current) => ({ ...current, [candidateId]: { ...current[candidateId], ...change } }));
	}

	async function connectSelection(): Promise<void> {
		Keyboard.dismiss();
		const drafts: Record<string, InstanceDraft> = {};
		const newProblems: Record<string, CandidateProblem> = {};
		for (const entry of selectedEntries) {
			const validation = validateEntry(entry, isBrowser);
			if ("draft" in validation) drafts[entry.candidate.id] = validation.draft;
			else newProblems[entry.candidate.id] = validation;
		}
		const failures = await connection.mutateAsync(drafts);
		for (const id of Object.keys(drafts)) {
			if (failures[id]) newProblems[id] = { failure: failures[id] };
			else changeInput(id, { isSelected: false });
		}
		setProblems(newProblems);
		showProblemToast(
			selectedEntries
				.filter(({ candidate }) => newProblems[candidate.id])
				.map(({ values }) => values.name),
			store.get(instancesAtom).length - instances.length,
		);
	}

	return {
		discovery,
		entries,
		selectedCount: selectedEntries.length,
		hasTypedText: selectedEntries.some(({ candidate }) => {
			const { apiKey, password, baseUrl } = inputs[candidate.id] ?? {};
			return Boolean(apiKey || password || baseUrl);
		}),
		problems,
		sharedSettings,
		setSharedSettings,
		changeInput,
		connectSelection,
		isConnecting: connection.isPending,
	};
}
