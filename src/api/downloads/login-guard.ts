import type { ServiceError } from "../http/service-error";

/**
 * Remembers that the credentials were rejected, so that they are not sent again: qBittorrent bans an
 * address after 5 failures, and Transmission 3 locks out every user after 100.
 */
export class LoginGuard {
	private rejection: ServiceError | null = null;

	assertNotRejected(): void {
		if (this.rejection) throw this.rejection;
	}

	/** Throws `rejection` now, and from every later `assertNotRejected`. */
	rejectLogin(rejection: ServiceError): never {
		this.rejection = rejection;
		throw rejection;
	}
}
