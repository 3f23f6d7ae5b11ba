import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { Poster } from "~/components/poster";
import { joinLabels } from "~/i18n/format";
import { SERVICE_TYPES } from "~/models/instances/instance";
import type { LookupResult } from "~/models/library/lookup";
import type { ImageLocation, TitleKind } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useSavedLibraries } from "~/queries/library/use-saved-libraries";
import { useEnabledInstances } from "~/state/instances";
import { InstanceSection } from "./instance-section";

type AddTitleSheetProps = {
	kind: TitleKind;
	/** As in `Title.externalId`. */
	externalId: string;
	title: string;
	poster: ImageLocation | null;
	/** The search result that opened the sheet. Its instance is preselected; without it, the first one that lacks the title. */
	result?: LookupResult;
};

function ConnectManagerPrompt({ kind }: { kind: TitleKind }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const type = SERVICE_TYPES.find((candidate) => SERVICES[candidate].titleKind === kind);
	const service = type && SERVICES[type].label;
	return (
		<>
			<Text color="secondary">{t("search.addSheet.connectMessage", { service })}</Text>
			<Button
				label={t("common.connect.button", { service })}
				onPress={() => {
					closeSheet();
					router.push({ pathname: "/connect", params: { type } });
				}}
			/>
		</>
	);
}

export function AddTitleSheet({ kind, externalId, title, poster, result }: AddTitleSheetProps) {
	const { t } = useTranslation();
	const instances = useEnabledInstances("library").filter(
		({ type }) => SERVICES[type].titleKind === kind,
	);
	const libraries = useSavedLibraries(instances);
	// Computed once, because the addition itself changes which instance lacks the title.
	const [initialId] = useState(
		() =>
			result?.instanceId ??
			instances.find(
				(_instance, index) => !libraries[index]?.some((other) => other.externalId === externalId),
			)?.id,
	);
	const [instance, selectInstance] = useSelectedInstance(instances, initialId);
	return (
		<Sheet
			title={title}
			subtitle={joinLabels(result?.year, result?.credit)}
			leading={
				<Poster
					instanceId={result?.instanceId}
					location={poster}
					title={title}
					width={48}
					aspectRatio={getPosterAspectRatio(kind)}
				/>
			}
		>
			{result?.overview ? (
				<Text color="secondary" numberOfLines={3}>
					{result.overview}
				</Text>
			) : null}
			<InstanceChips
				label={t("search.addSheet.instance")}
				instances={instances}
				selectedId={instance?.id}
				onSelect={selectInstance}
			/>
			{instance ? (
				<InstanceSection
					key={instance.id}
					instance={instance}
					externalId={externalId}
					title={title}
					knownResult={result}
				/>
			) : (
				<ConnectManagerPrompt kind={kind} />
			)}
		</Sheet>
	);
}
