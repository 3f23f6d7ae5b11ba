import { useRouteState } from "./use-route-state";

export type Selection<Entry> = {
	isActive: boolean;
	/** Undefined outside selection mode. */
	selectedKeys: ReadonlySet<string> | undefined;
	/** Only those that the list shows, so an action never affects a hidden entry. */
	selectedEntries: Entry[];
	/** `toggleEntry` and `selectEntries` also start selection mode. */
	toggleEntry(entry: Entry): void;
	selectEntries(entries: Entry[]): void;
	end(): void;
};

/** Multi-select within one list. A change of `listKey` ends it. */
export function useSelection<Entry>(
	entries: Entry[],
	getKey: (entry: Entry) => string,
	listKey: string,
): Selection<Entry> {
	const [state, setState] = useRouteState<{ listKey: string; keys: Set<string> } | null>(
		"selection",
		null,
	);
	if (state && state.listKey !== listKey) setState(null);
	const selectedKeys = state?.keys;

	return {
		isActive: state !== null,
		selectedKeys,
		selectedEntries: selectedKeys?.size
			? entries.filter((entry) => selectedKeys.has(getKey(entry)))
			: [],
		toggleEntry: (entry) =>
			setState((current) => {
				const keys = new Set(current?.keys);
				if (!keys.delete(getKey(entry))) keys.add(getKey(entry));
				return { listKey, keys };
			}),
		selectEntries: (selected) => setState({ listKey, keys: new Set(selected.map(getKey)) }),
		end: () => setState(null),
	};
}
