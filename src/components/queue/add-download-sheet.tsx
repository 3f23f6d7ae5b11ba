import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { useIsMounted } from "~/hooks/use-is-mounted";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import type { DownloadProtocol } from "~/models/library/release";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SwitchRow } from "~/primitives/switch";
import { Text } from "~/primitives/text";
import { useClientLabels } from "~/queries/queue/client-labels";
import { addDownloadsWrite, getSourceItemKey } from "~/queries/queue/client-writes";
import { useWrite } from "~/queries/use-write";
import { ServiceIcon } from "../instances/service-icon";
import { QueryFailureNotice } from "../query-failure-notice";
import { SourceFields } from "./source-fields";
import { type DraftFile, useSourceDraft } from "./use-source-draft";

type ChipChoiceProps = {
	label: string;
	options: { value: string | null; label: string }[];
	selectedValue: string | null;
	onSelect(value: string | null): void;
};

/** Renders nothing for a single option. */
function ChipChoice({ label, options, selectedValue, onSelect }: ChipChoiceProps) {
	if (options.length < 2) return null;
	return (
		<View>
			<Text variant="label" color="secondary">
				{label}
			</Text>
			<View role="radiogroup" aria-label={label} style={styles.chips}>
				{options.map((option) => (
					<Chip
						key={option.value ?? ""}
						label={option.label}
						isSelected={option.value === selectedValue}
						onPress={() => onSelect(option.value)}
					/>
				))}
			</View>
		</View>
	);
}

function getProtocol({ type }: Instance): DownloadProtocol {
	return SERVICES[type].protocol ?? "torrent";
}

type AddDownloadSheetProps = { clients: [Instance, ...Instance[]]; initialFile?: DraftFile };

/** A magnet link or a file limits the choice among `clients` to those of its protocol. */
export function AddDownloadSheet({ clients, initialFile }: AddDownloadSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const isMounted = useIsMounted();
	const { send, isPending } = useWrite(addDownloadsWrite);
	const protocols = [...new Set(clients.map(getProtocol))];
	const draft = useSourceDraft(protocols, initialFile);
	const [chosenId, setChosenId] = useState<string | null>(null);
	const [chosenCategory, setChosenCategory] = useState<string | null>(null);
	const [isPaused, setIsPaused] = useState(false);
	const fittingClients = clients.filter(
		(client) => !draft.requiredProtocol || getProtocol(client) === draft.requiredProtocol,
	);
	const instance =
		fittingClients.find(({ id }) => id === chosenId) ?? fittingClients[0] ?? clients[0];
	const { labels: categories, failedRead } = useClientLabels([instance.id], "categories");
	const category = categories.find((value) => value === chosenCategory) ?? null;
	const disabledReason = useWriteDisabledReason(instance.id);

	/** The links that were not added stay in the field. */
	async function addSources(): Promise<void> {
		const sources = draft.validateSources(getProtocol(instance));
		if (sources.length === 0) return;
		const { items, values } = await send({ instance, sources, options: { category, isPaused } });
		const remainingSources = sources.filter((_source, index) => {
			const result = items.get(getSourceItemKey(instance.id, index));
			return result?.outcome !== "confirmed" || result.value === "duplicate";
		});
		if (!draft.file)
			draft.setLinkText(
				remainingSources.flatMap((source) => (source.type === "link" ? source.url : [])).join("\n"),
			);
		if (values.includes("duplicate"))
			draft.setError(sources.length > 1 ? "some_duplicates" : "duplicate");
		if (remainingSources.length === 0 && isMounted()) closeSheet();
	}

	return (
		<Sheet
			title={t("clients.add.title")}
			subtitle={t("clients.add.subtitle")}
			leading={<ServiceIcon type={instance.type} size={44} />}
		>
			<SourceFields
				draft={draft}
				protocol={protocols.length > 1 ? "any" : getProtocol(instance)}
				clientName={instance.name}
			/>
			<ChipChoice
				label={t("clients.add.client")}
				options={fittingClients.map(({ id, name }) => ({ value: id, label: name }))}
				selectedValue={instance.id}
				onSelect={setChosenId}
			/>
			<ChipChoice
				label={t("clients.category")}
				options={[null, ...categories].map((value) => ({
					value,
					label: value ?? t("clients.noCategory"),
				}))}
				selectedValue={category}
				onSelect={setChosenCategory}
			/>
			{failedRead && !disabledReason && <QueryFailureNotice {...failedRead} />}
			<RowGroup>
				<SwitchRow title={t("clients.add.startPaused")} isOn={isPaused} onChange={setIsPaused} />
			</RowGroup>
			{disabledReason && <Notice tone="warning" message={disabledReason} />}
			<Button
				label={t("clients.add.submit", { name: instance.name })}
				isBusy={isPending}
				disabled={disabledReason !== null}
				onPress={addSources}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
