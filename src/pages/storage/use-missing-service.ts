import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { joinNames } from "~/i18n/join-names";
import type { Instance, ServiceType } from "~/models/instances/instance";
import type { StorageListName } from "~/models/storage/storage-lists";
import { useEnabledInstances } from "~/state/instances";

/** `type` is the service to connect next, and `message` says what the list would then show. */
type MissingService = { type: ServiceType; message: string };

function listMissingTypes(list: StorageListName, instances: Instance[]): ServiceType[] {
	const countType = (type: ServiceType) =>
		instances.filter((instance) => instance.type === type).length;
	const services = instances.map(({ type }) => SERVICES[type]);
	if (list === "seeded")
		return services.some(({ protocol }) => protocol === "torrent") ? [] : ["qbittorrent"];
	if (list === "duplicates")
		return countType("radarr") > 1 || countType("sonarr") > 1 ? [] : ["radarr"];
	if (list === "largest")
		return services.some(({ capability }) => capability === "library") ? [] : ["sonarr"];
	const types: ServiceType[] = list === "watched" ? ["tautulli", "seerr"] : ["tautulli"];
	if (countType("sonarr") === 0) types.push("radarr");
	return types.filter((type) => countType(type) === 0);
}

/** Null when every service that `list` needs is connected. */
export function useMissingService(list: StorageListName): MissingService | null {
	const { t } = useTranslation();
	const types = listMissingTypes(list, useEnabledInstances());
	const [type] = types;
	if (!type) return null;
	const names = joinNames(types.map((missingType) => SERVICES[missingType].label));
	return { type, message: t(`storage.list.${list}.connect`, { names }) };
}
