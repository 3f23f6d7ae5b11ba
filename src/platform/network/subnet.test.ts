import { listNeighborAddresses } from "./subnet";

test("lists the other hosts of the device's /24", () => {
	const addresses = listNeighborAddresses("192.168.1.20");
	expect(addresses).toHaveLength(253);
	expect(addresses[0]).toBe("192.168.1.1");
	expect(addresses.at(-1)).toBe("192.168.1.254");
	expect(addresses).not.toContain("192.168.1.20");
});

test.each(["0.0.0.0", "203.0.113.7", "100.64.0.9", ""])("lists no host around %j", (address) => {
	expect(listNeighborAddresses(address)).toEqual([]);
});
