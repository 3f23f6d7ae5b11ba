import type { UserWire } from "~/api/seerr/wire-types";
import { getPlexUserId } from "../plex";

/** The index plus one is the user's id. The API key acts as the first. */
export const USER_NAMES = ["Admin", "Jonas", "Maya", "Priya", "Theo"] as const;

export type UserName = (typeof USER_NAMES)[number];

const ADMIN_PERMISSION = 2;
const REQUEST_PERMISSION = 32;

export function formatUser(name: UserName): UserWire & { email: string } {
	return {
		id: USER_NAMES.indexOf(name) + 1,
		displayName: name,
		permissions: name === "Admin" ? ADMIN_PERMISSION : REQUEST_PERMISSION,
		plexId: name === "Admin" ? null : getPlexUserId(name),
		email: `${name.toLowerCase()}@example.com`,
	};
}
