import { Hono } from "hono";
import type { ListedCommandWire } from "~/api/servarr/wire/upkeep";
import { getById } from "./errors";
import type { Resource } from "./manager-definition";

/** A test adds a `queued` or a `started` command itself. Without `status` it is completed. */
export type FakeCommand = {
	id: number;
	body: Resource;
	message: string;
	status?: "queued" | "started" | "completed";
};

/** `RssSync` gives `Rss Sync`. */
export function splitCommandName(name: string): string {
	return name.replace(/\B[A-Z]/g, " $&");
}

function serializeCommand({ id, body, message, status }: FakeCommand): ListedCommandWire {
	const name = String(body.name);
	return {
		id,
		name,
		commandName: splitCommandName(name),
		body,
		message,
		status: status ?? "completed",
	};
}

/**
 * A command takes effect when it is posted, and is reported as completed from its first poll.
 * `executeCommand` returns its final message, or null for an unknown command.
 */
export function createCommandQueueRoutes(
	commands: FakeCommand[],
	executeCommand: (body: Resource) => string | null,
): Hono {
	const routes = new Hono();
	routes.post("/command", async ({ req, json }) => {
		const body = await req.json<Resource>();
		const message = executeCommand(body);
		if (message === null) return json({ message: "Sequence contains no matching element" }, 500);
		const id = (commands.at(-1)?.id ?? 0) + 1;
		commands.push({ id, body, message });
		return json(serializeCommand({ id, body, message: "", status: "queued" }), 201);
	});
	routes.get("/command", ({ json }) => json(commands.map(serializeCommand)));
	routes.get("/command/:id", ({ req, json }) =>
		json(serializeCommand(getById(commands, req.param("id")))),
	);
	routes.delete("/command/:id", ({ req, json, body }) => {
		const index = commands.findIndex(
			({ id, status }) => id === Number(req.param("id")) && status === "queued",
		);
		if (index < 0) return json({ message: "Unable to cancel task" }, 409);
		commands.splice(index, 1);
		return body(null, 200);
	});
	return routes;
}
