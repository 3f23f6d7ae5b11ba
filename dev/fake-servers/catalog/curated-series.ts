import type { CuratedTitles } from "./curated-title";

// biome-ignore format: one row per title
export const CURATED_SERIES: CuratedTitles = {
	library: [
		["Night Signal", 2024, "Mystery, Science Fiction", "Halcyon", "skyline/violet", "A night-shift radio operator starts to receive tomorrow's broadcasts, one hour at a time."],
		["Northbound", 2025, "Adventure, Drama", "Borealis", "mountains/pine", "Six strangers share the last sleeper train to the Arctic, and each bought the ticket to escape one of the others."],
		["Static City", 2023, "Crime, Thriller", "Channel Nine", "skyline/magenta", "When every screen in the capital goes dark, a retired telephone engineer is the only detective worth having."],
		["Quiet Harbor", 2022, "Drama, Mystery", "Tidewater", "lighthouse/slate", "A new harbourmaster finds that the town's boats go out each night with one more passenger than comes back."],
		["Ocean Station Nine", 2025, "Science Fiction", "Halcyon", "waves/abyss", "Four kilometres down, a research crew hears knocking on the wrong side of the airlock."],
		["The Cartographers", 2021, "Adventure, History", "Borealis", "dunes/sand", "Two rival surveyors are sent to draw the same border and discover a city that neither empire has heard of."],
		["Ninth Orbit", 2024, "Science Fiction, Drama", "Parallax", "planet/cobalt", "The mechanics of an ageing space elevator keep it running with spare parts and small lies."],
		["Café Lumière", 2023, "Comedy", "Rive Gauche", "arches/apricot", "Three siblings inherit a Lyon café, its debts and a regular who has not left since 1987."],
		["Pinewatch", 2022, "Mystery, Thriller", "Tidewater", "forest/dusk", "A fire lookout logs a column of smoke that no other tower can see."],
		["星降る駅", 2024, "Animation, Fantasy", "Kite Animation", "planet/plum", "At a country station where the last train stops for falling stars, a student takes a summer job in lost property."],
		["The Long Acre", 2019, "Drama, Family", "Channel Nine", "fields/wheat", "Four generations hold on to one narrow farm while the city grows around it."],
		["Afterglow", 2025, "Romance, Drama", "Rive Gauche", "rings/coral", "A wedding band plays one last season together and tries not to tell the singer why."],
		["Cold Open", 2023, "Comedy", "Parallax", "road/ice", "A cancelled late-night host drives his writers across the country to put on the show in people's kitchens."],
		["Red Dunes", 2020, "Western, Drama", "Borealis", "dunes/ember", "A water judge rides a circuit of desert towns where every well has two owners."],
		["The Understudy", 2024, "Thriller", "Halcyon", "arches/plum", "Hired to impersonate a diplomat for one dinner, an actor finds that nobody intends to bring the original back."],
		["Kingfisher Lane", 2018, "Crime, Comedy", "Tidewater", "forest/lagoon", "A village birdwatching club has the best surveillance records in the county, and the police have noticed."],
		["Deep Field", 2022, "Documentary", "Parallax", "planet/abyss", "One patch of empty sky, and the thirty years it took to see what was in it."],
		["Overpass", 2021, "Crime, Drama", "Channel Nine", "road/magenta", "Each night on the ring road, told from a different car."],
		["Winter Palace", 2020, "History, Drama", "Rive Gauche", "arches/ice", "The kitchen staff of a falling dynasty keep dinner on time through a revolution."],
		["Tin Roof Summer", 2017, "Comedy, Family", "Tidewater", "fields/apricot", "Five cousins, one lake house and no adult who will admit to being in charge."],
		["The Extraordinarily Well-Documented Disappearance of Professor Wilhelmina Thistlewood", 2025, "Mystery, Comedy", "Halcyon", "rings/pine", "She left forty notebooks explaining exactly where she was going. They do not agree."],
		["Basalt", 2023, "Drama, Thriller", "Borealis", "mountains/ember", "A volcanologist has nine days to persuade her home island to leave."],
		["Field Notes", 2016, "Documentary", "Public Access", null, "Amateur naturalists film the same hedge for a year."],
		["Lantern Street", 2019, "Drama", "Channel Nine", "skyline/gold", "The traders of a night market unite against the landlord who grew up among them."],
	],
	external: [
		["Ocean Avenue", 2025, "Comedy, Drama", "Tidewater", "road/lagoon", "The year-round residents of a seaside motel wait out the off season."],
		["Oceans Apart", 2023, "Romance", "Rive Gauche", "waves/coral", "Two lighthouse keepers on opposite coasts share a radio frequency and eleven hours of time difference."],
		["Glasshouse", 2026, "Science Fiction", "Parallax", "arches/pine", "The gardeners of the first lunar farm find a plant that nobody sowed."],
		["Second Shift", 2026, "Drama", "Channel Nine", "skyline/cobalt", "A city hospital between midnight and six, in real time."],
		["Wolf Hour", 2025, "Horror, Mystery", "Halcyon", "forest/slate", "Everyone in the valley wakes at ten past three. Nobody will say what they hear."],
		["The Salt Road", 2024, "Adventure", "Borealis", "dunes/dusk", "A caravan guide takes one final crossing with a cargo that asks questions."],
	],
};
