import { useEffect, useEffectEvent, useRef } from "react";
import { Keyboard } from "react-native";
import { AddTitleSheet } from "~/components/library/add-title";
import { openTitle } from "~/components/navigation/title-links";
import type { Instance } from "~/models/instances/instance";
import type { LookupResult } from "~/models/library/lookup";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getLookupQuery } from "~/queries/library/search";
import { isAnyInstancePending, useInstanceQueries } from "~/queries/use-instance-queries";

/** The result to open when all `results` are one title: one that is in a library, or else the first. */
function selectOnlyTitle(results: LookupResult[]): LookupResult | undefined {
	const titleKeys = new Set(results.map(({ kind, externalId }) => `${kind}/${externalId}`));
	if (titleKeys.size !== 1) return undefined;
	return results.find(({ libraryId }) => libraryId !== null) ?? results[0];
}

/** Opens, once, the title that `managers` find for the `term` of a link: its screen, or else its add sheet. */
export function useLinkedTitle(managers: Instance[], term: string): void {
	const { openSheet } = useSheet();
	const { data, states } = useInstanceQueries(managers, (runtime, instanceId) =>
		getLookupQuery(runtime, instanceId, term),
	);
	const result = isAnyInstancePending(states)
		? undefined
		: selectOnlyTitle(data.flatMap((results) => results ?? []));
	const hasOpened = useRef(false);
	const openResult = useEffectEvent(() => {
		if (!result || hasOpened.current) return;
		hasOpened.current = true;
		const { instanceId, libraryId } = result;
		Keyboard.dismiss();
		if (libraryId !== null) openTitle(instanceId, libraryId);
		else openSheet(<AddTitleSheet {...result} result={result} />);
	});
	const isFound = result !== undefined;
	useEffect(() => {
		if (isFound) openResult();
	}, [isFound]);
}
