import { parseLookupTerm } from "./search-term";

test.each([
	["https://m.imdb.com/title/tt0000001/?ref_=x", "imdb:tt0000001", ["series", "movie"]],
	[
		"Watch this: https://www.imdb.com/de/title/tt0000001/ tonight",
		"imdb:tt0000001",
		["series", "movie"],
	],
	[" TT0000001\n", "imdb:tt0000001", ["series", "movie"]],
	["https://www.themoviedb.org/movie/603-low-tide?language=de", "tmdb:603", ["movie"]],
	["themoviedb.org/tv/1399", "tmdb:1399", ["series"]],
	["https://thetvdb.com/?tab=series&id=81189", "tvdb:81189", ["series"]],
	["https://thetvdb.com/series/night-signal/episodes/1", "night signal", ["series"]],
	["  ocean's\n 8 ", "ocean's 8", null],
])("%j is looked up as %j", (text, term, kinds) => {
	expect(parseLookupTerm(text)).toEqual({ term, kinds });
});
