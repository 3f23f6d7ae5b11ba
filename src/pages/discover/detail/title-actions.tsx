import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { AddTitleSheet } from "~/components/library/add-title";
import { openTitle } from "~/components/navigation/title-links";
import { useVideoLibrary, useVideoManagers } from "~/hooks/use-video-library";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import {
	type DiscoveryDetail,
	findLibraryEntries,
	getExternalId,
} from "~/models/discovery/discovery";
import type { Instance } from "~/models/instances/instance";
import { isRequestable } from "~/models/requests/media-request";
import { Button } from "~/primitives/button";
import { AddIcon, LibraryIcon, RequestIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { getRequestOptionsQuery } from "~/queries/requests/requests";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { RequestSheet } from "./request-sheet";
import { StatusBadges } from "./status-badges";

const MANAGER_TYPES = { movie: "radarr", series: "sonarr" } as const;

export function TitleActions({ title }: { title: DiscoveryDetail }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const posterUrl = useTmdbImageUrl("w342", title.posterPath);
	const { kind } = title;
	const managerType = MANAGER_TYPES[kind];

	const managers = useVideoManagers().filter(({ type }) => type === managerType);
	const entries = findLibraryEntries(useVideoLibrary().titles, title);
	const hasTitle = (manager: Instance) =>
		entries.some(({ instanceId }) => instanceId === manager.id);
	const addTargets = managers.filter((manager) => !hasTitle(manager));
	const externalId = getExternalId(title);
	const [entry] = entries;

	const requestServices = useEnabledInstances("requests");
	const { data: requestOptions } = useInstanceQueries(requestServices, (runtime, id) =>
		getRequestOptionsQuery(runtime, id, title),
	);
	const requestTargets = requestServices.filter((_, index) => {
		const options = requestOptions[index];
		return (
			!options ||
			[options.standard, options.ultraHd].some((tier) => tier && isRequestable(kind, tier))
		);
	});
	const [requestTarget, ...otherRequestTargets] = requestTargets;
	const isOnly4kRequestable = requestOptions.every(
		(options) => options && !isRequestable(kind, options.standard),
	);

	/** Null when at least one of `instances` accepts writes. */
	function getCommonDisabledReason(instances: Instance[]): string | null {
		const reasons = instances.map(({ id }) => getDisabledReason(id));
		return reasons.every(Boolean) ? (reasons[0] ?? null) : null;
	}
	const addDisabledReason =
		externalId === null && addTargets.length > 0
			? t("discover.noTvdbId")
			: getCommonDisabledReason(addTargets);
	const requestDisabledReason = getCommonDisabledReason(requestTargets);

	return (
		<View style={styles.actions}>
			<View style={styles.buttons}>
				{entry && (
					<Button
						label={t("discover.openInLibrary")}
						icon={LibraryIcon}
						onPress={() => openTitle(entry.instanceId, entry.remoteId)}
						style={styles.button}
					/>
				)}
				{addTargets.length > 0 && (
					<Button
						label={t(entry ? "discover.addToAnother" : "discover.add")}
						icon={AddIcon}
						variant={entry ? "secondary" : "primary"}
						disabled={addDisabledReason !== null}
						onPress={() =>
							externalId &&
							openSheet(
								<AddTitleSheet
									kind={kind}
									externalId={externalId}
									title={title.title}
									poster={posterUrl}
								/>,
							)
						}
						style={styles.button}
					/>
				)}
				{requestTarget && (
					<Button
						label={t(isOnly4kRequestable ? "requests.create.in4k" : "requests.create.open")}
						icon={RequestIcon}
						variant={managers.length > 0 ? "secondary" : "primary"}
						disabled={requestDisabledReason !== null}
						onPress={() =>
							openSheet(
								<RequestSheet title={title} instances={[requestTarget, ...otherRequestTargets]} />,
							)
						}
						style={styles.button}
					/>
				)}
				{managers.length + requestServices.length === 0 && (
					<Button
						label={t("discover.connectManager", { service: SERVICES[managerType].label })}
						onPress={() => router.push({ pathname: "/connect", params: { type: managerType } })}
						style={styles.button}
					/>
				)}
			</View>
			{[...new Set([addDisabledReason, requestDisabledReason])].map(
				(reason) =>
					reason && (
						<Text key={reason} variant="caption" color="secondary">
							{reason}
						</Text>
					),
			)}
			<StatusBadges
				managers={managers.filter(hasTitle)}
				requestStates={requestServices.flatMap((instance, index) => {
					const { standard, ultraHd } = requestOptions[index] ?? {};
					return [
						{ instance, is4k: false, availability: standard?.availability ?? "not_requested" },
						{ instance, is4k: true, availability: ultraHd?.availability ?? "not_requested" },
					];
				})}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	actions: { gap: 12, marginBottom: 4 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1 },
});
