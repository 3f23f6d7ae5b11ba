import { useState } from "react";
import { getEntryKey, type LibraryEntry, type LibrarySegment } from "~/models/library/library";

export type Selection = {
	isActive: boolean;
	/** Undefined outside selection mode. */
	selectedKeys: ReadonlySet<string> | undefined;
	/** Only those that the filters show, so an action never affects a hidden title. */
	selectedEntries: LibraryEntry[];
	/** Both also start selection mode. */
	toggleEntry(entry: LibraryEntry): void;
	selectEntries(entries: LibraryEntry[]): void;
	end(): void;
};

/** Multi-select within one segment. A change of segment ends it. */
export function useSelection(entries: LibraryEntry[], segment: LibrarySegment): Selection {
	const [state, setState] = useState<{ segment: LibrarySegment; keys: Set<string> } | null>(null);
	if (state && state.segment !== segment) setState(null);
	const selectedKeys = state?.keys;
	const isActive = state !== null;

	return {
		isActive,
		selectedKeys,
		selectedEntries: selectedKeys?.size
			? entries.filter((entry) => selectedKeys.has(getEntryKey(entry)))
			: [],
		toggleEntry: (entry) =>
			setState((current) => {
				const keys = new Set(current?.keys);
				if (!keys.delete(getEntryKey(entry))) keys.add(getEntryKey(entry));
				return { segment, keys };
			}),
		selectEntries: (selected) => setState({ segment, keys: new Set(selected.map(getEntryKey)) }),
		end: () => setState(null),
	};
}
