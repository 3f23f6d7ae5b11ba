import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatReleaseName } from "~/i18n/format";
import { getCommonValue } from "~/models/common-value";
import type { Download, DownloadPriority } from "~/models/queue/download";
import type { DownloadChange } from "~/models/queue/download-change";
import { parseTags } from "~/models/queue/download-input";
import { Button } from "~/primitives/button";
import { ChoiceRow } from "~/primitives/choice-row";
import { AddIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { TextField } from "~/primitives/text-field";
import { useFeaturesOfClients } from "~/queries/queue/client-features";
import { useClientLabels } from "~/queries/queue/client-labels";
import { changeDownloadsWrite } from "~/queries/queue/download-writes";
import { useWrite } from "~/queries/use-write";
import { QueryFailureNotice } from "../query-failure-notice";
import { TextEntrySheet } from "./text-entry-sheet";

export type ChangeSheetProps = {
	/** One download or a selection, which can span several clients. */
	downloads: Download[];
	/** Runs when the change starts. */
	onSend?(): void;
};

export function listClientIds(downloads: Download[]): string[] {
	return [...new Set(downloads.map(({ instanceId }) => instanceId))];
}

export function useDownloadChange({ downloads, onSend }: ChangeSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { send } = useWrite(changeDownloadsWrite);
	const count = downloads.length;
	return {
		subtitle:
			count === 1
				? formatReleaseName(downloads[0]?.name ?? "")
				: t("queue.downloadCount", { count }),
		sendChange(change: DownloadChange): void {
			closeSheet();
			send({ downloads, change });
			onSend?.();
		},
	};
}

function NewCategorySheet(props: ChangeSheetProps) {
	const { t } = useTranslation();
	const { subtitle, sendChange } = useDownloadChange(props);
	return (
		<TextEntrySheet
			title={t("clients.newCategory.title")}
			subtitle={subtitle}
			label={t("clients.newCategory.label")}
			submitLabel={t("clients.newCategory.submit")}
			validate={(text) => (text.trim() === "" ? t("clients.newCategory.empty") : null)}
			onSubmit={(text) => sendChange({ type: "category", category: text.trim() })}
		/>
	);
}

export function CategorySheet(props: ChangeSheetProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { subtitle, sendChange } = useDownloadChange(props);
	const instanceIds = listClientIds(props.downloads);
	const { labels, failedRead, isLoading } = useClientLabels(instanceIds, "categories");
	const canCreate = useFeaturesOfClients(instanceIds).every(
		({ canCreateCategory }) => canCreateCategory,
	);
	const currentCategories = props.downloads.map(({ category }) => category);
	const commonCategory = getCommonValue(currentCategories);
	// A current category can be one that the client's settings no longer list.
	const categories = [...new Set([null, ...labels, ...currentCategories])];
	return (
		<Sheet title={t("clients.category")} subtitle={subtitle}>
			{failedRead && <QueryFailureNotice {...failedRead} />}
			{isLoading ? (
				<Skeleton height={208} radius={16} />
			) : (
				<RowGroup>
					{categories.map((category) => (
						<ChoiceRow
							key={category ?? ""}
							title={category ?? t("clients.noCategory")}
							isSelected={category === commonCategory}
							onPress={() => sendChange({ type: "category", category })}
						/>
					))}
					{canCreate && (
						<Row
							icon={AddIcon}
							title={t("clients.newCategory.title")}
							onPress={() => openSheet(<NewCategorySheet {...props} />)}
						/>
					)}
				</RowGroup>
			)}
		</Sheet>
	);
}

/** Changes only the tags that the user touches, so a tag that some of the downloads have stays as it is. */
export function TagsSheet(props: ChangeSheetProps) {
	const { t } = useTranslation();
	const { subtitle, sendChange } = useDownloadChange(props);
	const { labels, failedRead } = useClientLabels(listClientIds(props.downloads), "tags");
	const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
	const [newTagText, setNewTagText] = useState("");
	const tagLists = props.downloads.map(({ torrent }) => torrent?.tags ?? []);
	const tags = [...new Set([...labels, ...tagLists.flat()])].sort();
	const listChosen = (isOn: boolean) => tags.filter((tag) => choices.get(tag) === isOn);
	const change = {
		type: "tags" as const,
		add: [...listChosen(true), ...parseTags(newTagText)],
		remove: listChosen(false),
	};
	return (
		<Sheet title={t("clients.tags.title")} subtitle={subtitle}>
			{failedRead && <QueryFailureNotice {...failedRead} />}
			{tags.length > 0 && (
				<RowGroup>
					{tags.map((tag) => {
						const count = tagLists.filter((list) => list.includes(tag)).length;
						const isOn = choices.get(tag) ?? count === tagLists.length;
						const isPartial = !choices.has(tag) && count > 0 && !isOn;
						return (
							<ChoiceRow
								key={tag}
								role="checkbox"
								title={tag}
								subtitle={
									isPartial ? t("clients.tags.partial", { count, total: tagLists.length }) : null
								}
								isSelected={isOn}
								onPress={() => setChoices(new Map(choices).set(tag, !isOn))}
							/>
						);
					})}
				</RowGroup>
			)}
			<TextField
				label={t("clients.tags.new")}
				hint={t("clients.tags.newHint")}
				value={newTagText}
				onChangeText={setNewTagText}
			/>
			<Button
				label={t("clients.tags.save")}
				disabled={change.add.length + change.remove.length === 0}
				onPress={() => sendChange(change)}
			/>
		</Sheet>
	);
}

/** Offers the priorities that all clients of the downloads have. */
export function PrioritySheet(props: ChangeSheetProps) {
	const { t } = useTranslation();
	const { subtitle, sendChange } = useDownloadChange(props);
	const priorityLists = useFeaturesOfClients(listClientIds(props.downloads))
		.map(({ priorities }) => priorities)
		.filter((priorities) => priorities.length > 0);
	const priorities = (priorityLists[0] ?? []).filter((priority) =>
		priorityLists.every((list) => list.includes(priority)),
	);
	return (
		<SelectSheet<DownloadPriority | null>
			title={t("clients.priority.title")}
			subtitle={subtitle}
			options={priorities
				.reverse()
				.map((value) => ({ value, label: t(`clients.priority.${value}`) }))}
			selectedValue={getCommonValue(props.downloads.map(({ priority }) => priority)) ?? null}
			onSelect={(priority) => priority && sendChange({ type: "priority", priority })}
		/>
	);
}
