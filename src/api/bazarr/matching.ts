import type { ManagerCandidate, SubtitleKind, TitleIdentity } from "~/models/subtitles/subtitle";
import { readFileName, readNumber, readObject, readString, type Unverified } from "../http/decode";
import type {
	GeneralSettingsWire,
	ManagerSettingsWire,
	MovieWire,
	SeriesWire,
	SettingsWire,
} from "./wire-types";

const SETTINGS_SECTIONS = { movie: "radarr", series: "sonarr" } as const;

function countAddressMatches(baseUrl: string, manager: Unverified<ManagerSettingsWire>): number {
	const { hostname, port, pathname } = new URL(baseUrl);
	const trimSlashes = (path: string) => path.replace(/^\/+|\/+$/g, "");
	return [
		hostname === readString(manager.ip).toLowerCase(),
		Number(port) === readNumber(manager.port),
		trimSlashes(pathname) === trimSlashes(readString(manager.base_url)),
	].filter(Boolean).length;
}

/**
 * The API key in Bazarr's settings identifies the manager. The address is often a container name, so
 * it only distinguishes managers that share a key. If they still tie, none is selected.
 */
export function findServedManager(
	settings: Unverified<SettingsWire>,
	kind: SubtitleKind,
	candidates: ManagerCandidate[],
): ManagerCandidate | null {
	const section = SETTINGS_SECTIONS[kind];
	if (readObject<GeneralSettingsWire>(settings.general)[`use_${section}`] !== true) return null;
	const manager = readObject<ManagerSettingsWire>(settings[section]);
	const [best, second] = candidates
		.filter((candidate) => candidate.kind === kind && candidate.apiKey === String(manager.apikey))
		.map((candidate) => ({ candidate, score: countAddressMatches(candidate.baseUrl, manager) }))
		.sort((left, right) => right.score - left.score);
	return best && best.score !== second?.score ? best.candidate : null;
}

/** The file name separates the HD and the 4K copy of one movie. Directories differ by path mapping. */
export function isSameMovie(row: Unverified<MovieWire>, movie: TitleIdentity): boolean {
	const fileName = movie.files[0]?.name;
	return (
		readNumber(row.radarrId) === movie.remoteId &&
		row.title === movie.title &&
		readNumber(row.year) === (movie.year ?? 0) &&
		(!fileName || readFileName(fileName) === readFileName(row.path))
	);
}

export function isSameSeries(row: Unverified<SeriesWire>, series: TitleIdentity): boolean {
	return (
		readNumber(row.sonarrSeriesId) === series.remoteId && String(row.tvdbId) === series.externalId
	);
}
