import { isPrivateIpv4 } from "~/models/instances/base-url";

const HOST_COUNT = 254;

/**
 * The other hosts of the /24 around `deviceAddress`. Empty for a public address, whose subnet is
 * not the user's own network.
 */
export function listNeighborAddresses(deviceAddress: string): string[] {
	if (!isPrivateIpv4(deviceAddress)) return [];
	const prefix = deviceAddress.replace(/\d+$/, "");
	return Array.from({ length: HOST_COUNT }, (_, index) => `${prefix}${index + 1}`).filter(
		(address) => address !== deviceAddress,
	);
}
