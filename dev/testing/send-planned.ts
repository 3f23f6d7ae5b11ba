import type { WritePlan } from "~/models/write-plan";
import { runWrite } from "~/queries/create-write";
import type { PlannedWrite } from "~/queries/planned-write";
import type { WriteReport } from "~/queries/write-report";
import type { AppRuntime } from "~/runtime/app-runtime";

/** The plan that the write's sheet would show now. */
export async function readPlan<Subject, State, Choices, Plan extends WritePlan, Value>(
	runtime: AppRuntime,
	{ readState, derivePlan }: PlannedWrite<Subject, State, Choices, Plan, Value>,
	subject: Subject,
	choices: Choices,
): Promise<Plan> {
	return derivePlan(await readState(runtime, subject), choices);
}

/** Sends a planned write as a user who confirms its sheet does. */
export async function sendPlanned<Subject, State, Choices, Plan extends WritePlan, Value>(
	runtime: AppRuntime,
	plannedWrite: PlannedWrite<Subject, State, Choices, Plan, Value>,
	subject: Subject,
	choices: Choices,
): Promise<WriteReport<Value>> {
	const plan = await readPlan(runtime, plannedWrite, subject, choices);
	return runWrite(runtime, plannedWrite.write, plan);
}
