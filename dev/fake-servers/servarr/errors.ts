import { HTTPException } from "hono/http-exception";

export function createNotFoundError(message = "NotFound"): HTTPException {
	return new HTTPException(404, { res: Response.json({ message }, { status: 404 }) });
}

export function createServerError(message: string): HTTPException {
	return new HTTPException(500, { res: Response.json({ message }, { status: 500 }) });
}

export function createValidationError(propertyName: string, errorMessage: string): HTTPException {
	const failures = [{ propertyName, errorMessage, severity: "error" }];
	return new HTTPException(400, { res: Response.json(failures, { status: 400 }) });
}

/** Answers the current request with 404 when no item has this `id`. */
export function getById<Item extends { id: number }>(items: Item[], id: unknown): Item {
	const item = items.find((candidate) => candidate.id === Number(id));
	if (!item) throw createNotFoundError();
	return item;
}
