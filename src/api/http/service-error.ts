import type { Failure, FailureKind } from "~/models/failure";

/** The only error that a service client throws. Its `message` holds no address, secret or title. */
export class ServiceError extends Error {
	readonly failure: Failure;

	constructor(kind: FailureKind, details: Omit<Failure, "kind"> = {}) {
		const statusSuffix = details.httpStatus ? `, httpStatus=${details.httpStatus}` : "";
		super(`Service request failed: kind=${kind}${statusSuffix}`);
		this.name = "ServiceError";
		this.failure = { kind, ...details };
	}

	get kind(): FailureKind {
		return this.failure.kind;
	}
}

export function toFailure(error: unknown): Failure {
	return error instanceof ServiceError ? error.failure : { kind: "unexpected" };
}
