import type { CuratedTitles } from "./curated-title";

// biome-ignore format: one row per title
export const CURATED_ARTISTS: CuratedTitles = {
	library: [
		["Velvet Atlas", 2014, "Dream Pop, Indie", "Glasgow quartet", "rings/plum", "A quartet who record slow, wide songs in a former swimming pool."],
		["Mara Solène", 2017, "Jazz, Soul", "French singer", "arches/gold", "A singer and double bassist whose albums are each cut in one night."],
		["The Ocean Floor", 2011, "Post-Rock", "Instrumental band", "waves/abyss", "Five players, no words, and crescendos that take their time."],
		["Pylon Choir", 2019, "Electronic", "Berlin duo", "skyline/cobalt", "A duo who build dance music from recordings of power stations."],
		["Juniper & Ash", 2012, "Folk", "Sibling duo", "forest/wheat", "Close harmonies and one guitar, passed back and forth."],
		["Sundial", 2020, "Psychedelic, Rock", "Desert trio", "dunes/coral", "A trio who rehearse outdoors and tour only in winter."],
		["青い夜", 2018, "City Pop", "Osaka band", "road/magenta", "Bright synthesizers for the drive home."],
		["Northern Relay", 2009, "Ambient", "Solo project", "mountains/ice", "Tape loops and shortwave radio, recorded above the Arctic Circle."],
	],
	external: [
		["Ocean Parade", 2021, "Surf, Indie", "Lisbon band", "waves/apricot", "Three-minute songs with sand in the amplifiers."],
		["Copper Finch", 2022, "Folk, Country", "Songwriter", "fields/rust", "Plain-spoken songs about small towns and long drives."],
	],
};

// biome-ignore format: one row per title
export const CURATED_BOOKS: CuratedTitles = {
	library: [
		["The Clockmaker's Atlas", 2023, "Fantasy", "Imogen Vale", "rings/sand", "An apprentice inherits a book of maps that show when places are, not where."],
		["A Winter of Letters", 2021, "Historical Fiction", "Tomas Reyne", "forest/ice", "Snowed in at a sorting office, a postmistress starts to answer the undeliverable mail."],
		["How the Ocean Thinks", 2024, "Science", "Dr. Priya Anand", "waves/pine", "An oceanographer follows one drop of water on its thousand-year circuit."],
		["Signal Fires", 2022, "Thriller", "Callum Drury", "mountains/magenta", "A chain of hilltop beacons, unlit for four centuries, begins to burn from north to south."],
		["The Slow Road South", 2019, "Travel, Memoir", "Noor Haddad", "road/wheat", "Two thousand miles on a bicycle older than its rider."],
		["Small Gods of the Kitchen", 2026, "Fiction", "Imogen Vale", "arches/rust", "The spirits of a family's pots and pans face a renovation."],
	],
	external: [
		["An Ocean of Stars", 2025, "Science Fiction", "Callum Drury", "planet/lagoon", "A navigator steers a generation ship by songs that her grandmother taught her."],
		["The Beekeeper's Almanac", 2020, "Nature", "Noor Haddad", "fields/gold", "Twelve months with six hives and one very patient neighbour."],
	],
};
