import { ServiceError } from "./http/service-error";

/**
 * Runs the read that verifies an accepted write. A failure of `read` says nothing about that write,
 * so it becomes `unconfirmed`, whose outcome is unknown instead of rejected.
 */
export async function readBack<Result>(read: () => Promise<Result>): Promise<Result> {
	try {
		return await read();
	} catch {
		throw new ServiceError("unconfirmed");
	}
}
