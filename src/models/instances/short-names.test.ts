import { shortenNames } from "./short-names";

test("removes the leading words that all names share", () => {
	expect(shortenNames(["Home Radarr HD", "Home Radarr 4K"])).toEqual(["HD", "4K"]);
});

test("keeps a name that has only the shared words", () => {
	expect(shortenNames(["Radarr 4K", "Radarr"])).toEqual(["4K", "Radarr"]);
});

test("keeps a word that only some names share", () => {
	const names = ["Radarr HD", "Radarr 4K", "Anime"];
	expect(shortenNames(names)).toEqual(names);
});

test("keeps names whose short forms would be equal", () => {
	expect(shortenNames(["Films", "Films Films"])).toEqual(["Films", "Films Films"]);
});
