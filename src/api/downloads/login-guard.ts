import { ServiceError } from "../http/service-error";

/**
 * Remembers that the client itself rejected the credentials, so that they are not sent again: qBittorrent
 * bans an address after 5 failures, and Transmission 3 locks out every user after 100.
 */
export class LoginGuard {
	private rejection: ServiceError | null = null;

	assertNotRejected(): void {
		if (this.rejection) throw this.rejection;
	}

	/** Throws now and from every later `assertNotRejected`. Not for a proxy's refusal, which can end by itself. */
	rejectLogin(httpStatus?: number): never {
		this.rejection = new ServiceError("auth_failed", { httpStatus, reason: "login_rejected" });
		throw this.rejection;
	}

	/** Like `rejectLogin`, for a client that has banned the device's address. */
	rejectAddress(httpStatus: number): never {
		this.rejection = new ServiceError("address_banned", { httpStatus });
		throw this.rejection;
	}
}
