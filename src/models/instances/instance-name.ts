import { cleanPastedText } from "./base-url";
import type { Instance, ServiceType } from "./instance";

export const MAX_NAME_LENGTH = 40;

type NamedInstance = Pick<Instance, "type" | "name">;

export function normalizeName(name: string): string {
	return cleanPastedText(name).normalize().replace(/\s+/g, " ");
}

export function isNameTaken(
	name: string,
	type: ServiceType,
	otherInstances: NamedInstance[],
): boolean {
	const comparableName = normalizeName(name).toLowerCase();
	return otherInstances.some(
		(other) => other.type === type && other.name.toLowerCase() === comparableName,
	);
}

/** Returns `preferredName` within `MAX_NAME_LENGTH`, with a number if another instance of `type` has it. */
export function createUniqueName(
	preferredName: string,
	type: ServiceType,
	otherInstances: NamedInstance[],
): string {
	const characters = [...normalizeName(preferredName)];
	const addSuffix = (suffix: string) =>
		characters
			.slice(0, MAX_NAME_LENGTH - suffix.length)
			.join("")
			.trimEnd() + suffix;
	let name = addSuffix("");
	for (let number = 2; isNameTaken(name, type, otherInstances); number += 1)
		name = addSuffix(` ${number}`);
	return name;
}
