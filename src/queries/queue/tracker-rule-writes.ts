import type { SeedingTarget } from "~/models/queue/seeding-goal";
import { createWrite } from "~/queries/create-write";
import { trackerRulesAtom } from "~/state/queue";

/** A null `target` deletes the rule. */
export const setTrackerRuleWrite = createWrite<{ host: string; target: SeedingTarget | null }>({
	name: "queue.setTrackerRule",
	getSteps: ({ store }, { host, target }) => [
		{
			instanceId: null,
			itemKeys: [`trackerRule/${host}`],
			send: async () =>
				store.set(trackerRulesAtom, ({ [host]: _previous, ...rules }) =>
					target ? { ...rules, [host]: target } : rules,
				),
		},
	],
});
