import { t } from "./index";

/** "Seerr, Sonarr and Radarr". Hermes has no `Intl.ListFormat`. */
export function joinNames(names: string[]): string {
	if (names.length < 2) return names.join("");
	return t("instances.nameList", {
		firstNames: names.slice(0, -1).join(", "),
		lastName: names.at(-1),
	});
}
