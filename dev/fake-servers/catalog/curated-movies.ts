import type { CuratedTitle, CuratedTitles } from "./curated-title";

// biome-ignore format: one row per title
export const CURATED_MOVIES: CuratedTitles = {
	library: [
		["Ocean of Glass", 2026, "Adventure, Drama", "Bluewater Pictures", "waves/lagoon", "Becalmed for forty days, a solo sailor notices that the horizon is getting closer."],
		["The Last Orchard", 2025, "Drama", "Harvest Films", "mountains/rust", "A seed keeper walks across a dry continent with the only apple graft left in the world."],
		["Paper Moons", 2023, "Romance, Comedy", "Foxglove", "rings/rose", "A set painter and a stagehand rebuild the night sky for a theatre that closes on Sunday."],
		["Salt & Ember", 2022, "Drama, Thriller", "Ironwood", "waves/ember", "Two sisters reopen their father's smokehouse and find what he kept under the floor."],
		["Meridian", 2025, "Science Fiction", "Parallax Studios", "rings/gold", "A clockmaker is hired to find the eleven minutes that the world lost last Tuesday."],
		["Low Tide", 2020, "Mystery", "Bluewater Pictures", "waves/apricot", "Once a century the sea draws back far enough to walk to the island. This year someone walks out."],
		["The Keeper's Daughter", 2021, "Drama, History", "Harvest Films", "lighthouse/dusk", "For three winters she keeps the light burning and signs the log in her father's hand."],
		["Élan", 2024, "Music, Drama", "Maison Verte", "arches/coral", "A dancer with one season left takes a part written for someone half her age."],
		["Halfway to Saturn", 2024, "Science Fiction, Comedy", "Parallax Studios", "planet/violet", "Three years into a six-year flight, the crew finds the suggestion box."],
		["Dust Choir", 2019, "Western", "Ironwood", "dunes/rust", "A travelling piano tuner arrives in a town that has not made a sound since the mine closed."],
		["雨の図書館", 2023, "Animation, Fantasy", "Kite Animation", "arches/cobalt", "A library appears only while it rains, and a boy has one wet season to return a book."],
		["Neon Mile", 2022, "Action, Crime", "Foxglove", "road/violet", "A getaway driver's last job is one mile long and takes all night."],
		["The Ocean Between", 2018, "Romance, Drama", "Maison Verte", "lighthouse/lagoon", "Fifty years of letters, delivered all at once."],
		["Evergreen", 2021, "Family, Adventure", "Harvest Films", "forest/pine", "A girl and her grandfather move a forest uphill, one sapling at a time."],
		["Whiteout", 2025, "Thriller", "Ironwood", "mountains/ice", "Seven climbers shelter in a hut built for six. In the morning there is room to spare."],
		["A Brief and Largely Accurate Account of the Great Marmalade Robbery of 1926", 2024, "Comedy, Crime", "Foxglove", "fields/apricot", "Eleven tons of preserves vanish from a moving train, and every witness is sticky."],
		["Copper Sky", 2017, "War, Drama", "Ironwood", "fields/rust", "A crop-duster flies the mail across a front line that moves every night."],
		["Small Hours", 2020, "Drama", "Maison Verte", "skyline/slate", "A baker and a taxi driver have shared the same ten minutes every morning for nine years."],
		["Home Movies", 2015, "Documentary", "Independent", null, "Unlabelled reels from a flea market, and the search for the family in them."],
		["Perihelion", 2023, "Science Fiction, Thriller", "Parallax Studios", "planet/ember", "The closest anyone has flown to the sun, with a heat shield rated for one pass."],
		["Violet Hour", 2026, "Mystery, Romance", "Foxglove", "forest/plum", "A photographer keeps finding the same stranger in pictures taken decades apart."],
		["The Far Shore", 2026, "Adventure", "Bluewater Pictures", "lighthouse/gold", "A ferry captain decides, one ordinary morning, not to turn around."],
		["Switchback", 2026, "Action, Thriller", "Ironwood", "road/pine", "Forty hairpin bends, a full fuel tanker and no brakes after the ninth."],
		["Kite Season", 2026, "Family, Comedy", "Harvest Films", "fields/ice", "The windiest village in the country enters a contest that it has lost sixty times."],
	],
	external: [
		["Ocean's Edge", 2025, "Thriller", "Bluewater Pictures", "lighthouse/abyss", "A coastguard answers a distress call from a ship that sank before she was born."],
		["The Silent Ocean", 2024, "Documentary", "Bluewater Pictures", "waves/cobalt", "A sound recordist sails in search of the last place without an engine in earshot."],
		["Under a Paper Ocean", 2022, "Animation, Family", "Kite Animation", "waves/rose", "An origami whale sets out to find real water."],
		["Marigold", 2026, "Drama, Romance", "Maison Verte", "fields/gold", "A florist delivers the same bouquet to the same empty house until someone opens the door."],
		["Dark Side Diner", 2026, "Science Fiction, Comedy", "Parallax Studios", "planet/magenta", "The only restaurant on the far side of the moon gets its first review."],
		["Timberline", 2025, "Adventure, Thriller", "Ironwood", "mountains/dusk", "A mountain guide recognises her client from a rescue that she never reported."],
		["Mirage Motel", 2026, "Mystery, Comedy", "Foxglove", "dunes/magenta", "Guests check in at a desert motel that is eleven miles further away each morning."],
		["Last Tram Home", 2024, "Drama", "Maison Verte", "skyline/apricot", "On the line's final night, the driver makes every stop that was ever on it."],
	],
};

// biome-ignore format: one row per title
export const FOUR_K_ONLY_MOVIES: CuratedTitle[] = [
	["Aurora Run", 2024, "Adventure, Documentary", "Ironwood", "mountains/violet", "A thousand miles by dog sled, filmed only by the light of the sky."],
	["Blue Canyon", 2021, "Western, Drama", "Harvest Films", "dunes/cobalt", "A river guide takes the engineer of the new dam down the gorge that it will drown."],
];
