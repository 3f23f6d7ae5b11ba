import type { ServiceType } from "~/models/instances/instance";
import { deriveAddress } from "~/models/instances/related-address";
import { SERVICES } from "../registry";

/** Where `type` is likely to be on the server on which `knownType` has `knownAddress`. */
export function suggestAddress(
	knownAddress: string,
	knownType: ServiceType,
	type: ServiceType,
): string {
	return deriveAddress(
		knownAddress,
		{ type: knownType, defaultPort: SERVICES[knownType].defaultPort },
		{ type, defaultPort: SERVICES[type].defaultPort },
	);
}
