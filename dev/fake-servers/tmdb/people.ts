import { type CatalogTitle, listCuratedTitles } from "../catalog/catalog";
import { pickInteger, pickItem } from "../catalog/random";

const FIRST_NAMES = "Ada Bruno Chiara Dev Elin Femi Greta Hugo Ines Jonah Keiko Luca".split(" ");
const LAST_NAMES = "Falk Aldous Brandt Corvo Daneri Ekwe Garland Holm Ishida Joubert Kerr".split(
	" ",
);
const PERSON_COUNT = 36;
const CAST_COUNT = 6;

export type FakePerson = { id: number; name: string };

export const PEOPLE: FakePerson[] = Array.from({ length: PERSON_COUNT }, (_, index) => ({
	id: index + 1,
	name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`,
}));

export function listCast({ title }: CatalogTitle): (FakePerson & { character: string })[] {
	const firstIndex = pickInteger(`${title}/cast`, 0, PERSON_COUNT - 1);
	return Array.from({ length: CAST_COUNT }, (_, index) => ({
		...(PEOPLE[(firstIndex + index * 5) % PERSON_COUNT] as FakePerson),
		character: pickItem(`${title}/role/${index}/first`, FIRST_NAMES),
	}));
}

function listVideoTitles(): CatalogTitle[] {
	return [...listCuratedTitles("movie"), ...listCuratedTitles("series")];
}

export function listCastCredits({ id }: FakePerson): { title: CatalogTitle; character: string }[] {
	return listVideoTitles().flatMap((title) =>
		listCast(title)
			.filter((member) => member.id === id)
			.map(({ character }) => ({ title, character })),
	);
}

/** Like TMDB, it lists a title once for each job. */
export function listCrewCredits({ id }: FakePerson): { title: CatalogTitle; job: string }[] {
	return listVideoTitles()
		.filter((title) => title.tmdbId % PERSON_COUNT === id - 1)
		.flatMap((title) => ["Director", "Writer"].map((job) => ({ title, job })));
}
