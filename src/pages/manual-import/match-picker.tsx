import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Poster } from "~/components/poster";
import { formatSeasonName, joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { mergeLibraries, searchEntries } from "~/models/library/library";
import { getDefaultSort, sortEntries } from "~/models/library/library-sort";
import type { ImportMatch } from "~/models/library/manual-import";
import type { Title, TitleGroup, TitlePart } from "~/models/library/title";
import type { CoveredPart } from "~/models/queue/queue-item";
import { Button } from "~/primitives/button";
import { ChoiceRow } from "~/primitives/choice-row";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SearchField } from "~/primitives/text-field";
import { getTitleDetailQuery, getTitlePartsQuery } from "~/queries/library/title-detail";
import { getTitlesQuery } from "~/queries/library/titles";
import { useRuntime } from "~/runtime/app-runtime";
import { OptionsStatus } from "./options-status";

/** The sheet is not virtualized, and the text field finds any other title. */
const MAX_TITLE_COUNT = 5;

type PickerProps = { fileName: string; onMatch(match: ImportMatch): void };

function toCoveredPart(group: TitleGroup, { id, number, title }: TitlePart): CoveredPart {
	const isSeason = group.kind === "season";
	return {
		id,
		title,
		seasonNumber: isSeason ? group.id : null,
		episodeNumber: isSeason ? Number(number) : null,
	};
}

function PartPicker({
	title,
	group,
	fileName,
	onMatch,
}: PickerProps & { title: Title; group: TitleGroup }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const query = useQuery(getTitlePartsQuery(useRuntime(), title, group.id));
	const parts = query.data ?? [];
	// Null while the file has one part, which a single press chooses.
	const [selectedIds, setSelectedIds] = useState<number[] | null>(null);

	function confirmMatch(ids: number[]): void {
		closeSheet();
		onMatch({
			titleId: title.remoteId,
			title: title.title,
			groupId: group.id,
			parts: parts.filter(({ id }) => ids.includes(id)).map((part) => toCoveredPart(group, part)),
		});
	}

	function selectPart(id: number): void {
		if (!selectedIds) confirmMatch([id]);
		else if (selectedIds.includes(id)) setSelectedIds(selectedIds.filter((other) => other !== id));
		else setSelectedIds([...selectedIds, id]);
	}

	return (
		<Sheet title={t(`files.import.picker.parts.${group.kind}`)} subtitle={fileName}>
			<OptionsStatus query={query} optionCount={parts.length} />
			{parts.length > 1 && (
				<RowGroup>
					<ChoiceRow
						role="checkbox"
						title={t(`files.import.picker.several.${group.kind}`)}
						isSelected={selectedIds !== null}
						onPress={() => setSelectedIds(selectedIds ? null : [])}
					/>
				</RowGroup>
			)}
			<RowGroup>
				{parts.map((part) => (
					<ChoiceRow
						key={part.id}
						role={selectedIds ? "checkbox" : "radio"}
						title={`${part.number}. ${part.title}`}
						subtitle={part.file && t("files.import.picker.hasFile")}
						isSelected={selectedIds?.includes(part.id) ?? false}
						onPress={() => selectPart(part.id)}
					/>
				))}
			</RowGroup>
			{selectedIds && (
				<Button
					label={t("files.import.picker.confirm")}
					disabled={selectedIds.length === 0}
					onPress={() => confirmMatch(selectedIds)}
				/>
			)}
		</Sheet>
	);
}

function GroupPicker({ title, ...picker }: PickerProps & { title: Title }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const query = useQuery(getTitleDetailQuery(useRuntime(), title));
	const groups = query.data?.groups ?? [];
	return (
		<Sheet
			title={t(
				title.kind === "series" ? "files.import.picker.season" : "files.import.picker.album",
			)}
			subtitle={title.title}
		>
			<OptionsStatus query={query} optionCount={groups.length} />
			<RowGroup>
				{groups.map((group) => (
					<Row
						key={group.id}
						title={group.title ?? formatSeasonName(group.id)}
						value={joinLabels(group.year)}
						onPress={() => openSheet(<PartPicker {...picker} title={title} group={group} />)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}

type TitlePickerProps = PickerProps & { instance: Instance; suggestedTitleId: number | undefined };

/** The first step of correcting a match. A series or an artist continues with its group and parts. */
export function TitlePicker({ instance, suggestedTitleId, ...picker }: TitlePickerProps) {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const query = useQuery(getTitlesQuery(useRuntime(), instance.id));
	const [text, setText] = useState("");
	const entries = sortEntries(mergeLibraries([query.data]), getDefaultSort("title"));
	const matches = searchEntries(entries, text).flatMap(({ copies }) => copies);
	const titles = [
		...matches.filter(({ remoteId }) => remoteId === suggestedTitleId),
		...matches.filter(({ remoteId }) => remoteId !== suggestedTitleId),
	].slice(0, MAX_TITLE_COUNT);

	function selectTitle(title: Title): void {
		if (title.kind !== "movie") {
			openSheet(<GroupPicker {...picker} title={title} />);
			return;
		}
		closeSheet();
		picker.onMatch({ titleId: title.remoteId, title: title.title, groupId: null, parts: [] });
	}

	return (
		<Sheet title={t("files.import.picker.title")} subtitle={picker.fileName}>
			<SearchField label={t("files.import.picker.filter")} value={text} onChangeText={setText} />
			<OptionsStatus
				query={query}
				optionCount={titles.length}
				emptyMessage={t("files.import.picker.noTitles", { manager: instance.name })}
			/>
			<RowGroup
				footnote={
					matches.length > titles.length
						? t("files.import.picker.moreTitles", { count: matches.length - titles.length })
						: null
				}
			>
				{titles.map((title) => (
					<Row
						key={title.remoteId}
						title={title.title}
						subtitle={joinLabels(
							title.year,
							title.kind === "movie" && title.hasFile && t("files.import.picker.hasFile"),
						)}
						leading={
							<Poster
								instanceId={instance.id}
								location={title.poster}
								title={title.title}
								width={32}
							/>
						}
						onPress={() => selectTitle(title)}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
