import { exceedsPlan, type WritePlan } from "~/models/write-plan";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createWrite, runWrite, type Write, type WriteDefinition } from "./create-write";
import type { WriteReport } from "./write-report";

type Planner<Subject, State, Choices, Plan> = {
	/**
	 * Reads from the services, never from the cache, all that the plan depends on. A setting that cannot
	 * be read takes its most destructive value.
	 */
	readState(runtime: AppRuntime, subject: Subject): Promise<State>;
	/** A pure function of `models/`. */
	derivePlan(state: State, choices: Choices): Plan;
};

/** A destructive write. Its steps come from its plan, which `confirmPlan` must accept first. */
export type PlannedWrite<Subject, State, Choices, Plan, Value = void> = Planner<
	Subject,
	State,
	Choices,
	Plan
> & { name: string; write: Write<Plan, Value> };

export function createPlannedWrite<Subject, State, Choices, Plan extends WritePlan, Value = void>({
	readState,
	derivePlan,
	...definition
}: Planner<Subject, State, Choices, Plan> & WriteDefinition<Plan, Value>): PlannedWrite<
	Subject,
	State,
	Choices,
	Plan,
	Value
> {
	return { name: definition.name, readState, derivePlan, write: createWrite(definition) };
}

type PlanConfirmation<State, Value> =
	| { status: "accepted"; send(): Promise<WriteReport<Value>> }
	/** The plan for `state` exceeds the confirmed one. */
	| { status: "changed"; state: State };

/** Derives the plan again from fresh reads, and accepts it unless it exceeds `confirmedPlan`. */
export async function confirmPlan<Subject, State, Choices, Plan extends WritePlan, Value>(
	runtime: AppRuntime,
	{ readState, derivePlan, write }: PlannedWrite<Subject, State, Choices, Plan, Value>,
	{ subject, choices, confirmedPlan }: { subject: Subject; choices: Choices; confirmedPlan: Plan },
): Promise<PlanConfirmation<State, Value>> {
	const state = await readState(runtime, subject);
	const plan = derivePlan(state, choices);
	if (exceedsPlan(plan, confirmedPlan)) return { status: "changed", state };
	return { status: "accepted", send: () => runWrite(runtime, write, plan) };
}
