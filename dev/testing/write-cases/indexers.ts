import { runWrite } from "~/queries/create-write";
import { setIndexerEnabledWrite } from "~/queries/indexers/indexer-writes";
import { getIndexersQuery } from "~/queries/indexers/indexers";
import { observeValue, type WriteCase } from "../write-case";

export const WRITE_CASES: WriteCase[] = [
	{
		write: setIndexerEnabledWrite,
		fakes: ["prowlarr"],
		requestPattern: /^PUT .*\/indexer/,
		async prepare({ runtime, instanceIds: { prowlarr } }) {
			const indexers = await runtime.queryClient.fetchQuery(getIndexersQuery(runtime, prowlarr));
			const indexer = indexers.find(({ enabled }) => enabled);
			if (!indexer) throw new Error("The fake Prowlarr has no enabled indexer");
			const setEnabled = (enabled: boolean) =>
				runWrite(runtime, setIndexerEnabledWrite, { indexer, enabled });
			return {
				send: () => setEnabled(false),
				observed: observeValue(
					(device) => getIndexersQuery(device, prowlarr),
					(list) => list.find(({ id }) => id === indexer.id)?.enabled,
				),
				before: true,
				after: false,
				secondTap: { send: () => setEnabled(true), after: true },
			};
		},
	},
];
