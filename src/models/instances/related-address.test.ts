import { deriveAddress, findInstanceAt } from "./related-address";

const SONARR = { type: "sonarr", defaultPort: 8989 } as const;
const RADARR = { type: "radarr", defaultPort: 7878 } as const;

test.each([
	["http://nas.local:8989", "http://nas.local:7878"],
	["http://192.168.1.10:38989", "http://192.168.1.10:7878"],
	["http://[fd00::1]:8989/sonarr", "http://[fd00::1]:7878"],
	["https://media.example.com/tv", "https://media.example.com/radarr"],
	["https://sonarr.example.com", "https://radarr.example.com"],
])("derives from Sonarr at %s the Radarr address %s", (knownAddress, expectedAddress) => {
	expect(deriveAddress(knownAddress, SONARR, RADARR)).toBe(expectedAddress);
});

test.each([
	["https://nas:8989/TV", true],
	["http://media.example.com/tv", true],
	["http://nas:8989", false],
	["http://nas:7878/tv", false],
])("finds an instance at %s: %s", (address, isFound) => {
	const instance = { baseUrl: "http://nas:8989/tv", fallbackUrl: "https://media.example.com/tv" };
	expect(findInstanceAt([instance], address) === instance).toBe(isFound);
});
