import { Hono } from "hono";
import type { FakeName } from "../test-logins";
import type { RecordedRequest } from "./fake-host";
import type { Scenario } from "./fake-service";
import type { Fault } from "./faults";

export type StackControl = {
	/** Recreates every fake and clears faults and recorded requests. */
	reset(scenario?: Partial<Scenario>): void;
	setFault(name: FakeName, fault: Fault | null): void;
	listRequests(name: FakeName): RecordedRequest[];
};

/** `control` over HTTP, for use from a terminal while the stack runs. */
export function createControlApi(control: StackControl): Hono {
	return new Hono()
		.post("/reset", async (context) => {
			control.reset(await context.req.json());
			return context.body(null, 204);
		})
		.put("/faults/:name", async (context) => {
			control.setFault(context.req.param("name") as FakeName, await context.req.json());
			return context.body(null, 204);
		})
		.get("/requests/:name", (context) =>
			context.json(control.listRequests(context.req.param("name") as FakeName)),
		);
}
