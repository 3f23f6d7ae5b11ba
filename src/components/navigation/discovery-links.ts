import { router } from "expo-router";
import type { DiscoveryKind } from "~/models/discovery/discovery";

/** `personId` is TMDB's. */
export function openPerson(personId: number): void {
	router.push({ pathname: "/discover/person/[personId]", params: { personId } });
}

export function openCollection(collectionId: number): void {
	router.push({ pathname: "/discover/collection/[collectionId]", params: { collectionId } });
}

export function openGenre(kind: DiscoveryKind, genreId: number): void {
	router.push({ pathname: "/discover/genre/[kind]/[genreId]", params: { kind, genreId } });
}
