/** Each manager, with one title of its seed in each state. `external` is not in its library. */
export const MANAGER_CASES = [
	{
		name: "sonarr",
		kind: "series",
		version: "4.0.20.3012",
		queued: "Night Signal",
		missing: "Overpass",
		owned: "Ocean Station Nine",
		external: "Ocean Avenue",
	},
	{
		name: "radarr",
		kind: "movie",
		version: "7.2.0.11156",
		queued: "Ocean of Glass",
		missing: "Dust Choir",
		owned: "The Ocean Between",
		external: "Ocean's Edge",
	},
	{
		name: "lidarr",
		kind: "artist",
		version: "4.0.0.5292",
		queued: "Velvet Atlas",
		missing: "Juniper & Ash",
		owned: "The Ocean Floor",
		external: "Ocean Parade",
	},
	{
		name: "listenarr",
		kind: "audiobook",
		version: "1.11.18",
		queued: "The Clockmaker's Atlas",
		missing: "Signal Fires",
		owned: "How the Ocean Thinks",
		external: "An Ocean of Stars",
	},
] as const;
