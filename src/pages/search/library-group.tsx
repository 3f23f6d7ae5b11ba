import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TitleThumbnail } from "~/components/library/title-heading";
import { openTitle } from "~/components/navigation/title-links";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import {
	getEntryKey,
	type LibraryEntry,
	mergeLibraries,
	rankMatches,
} from "~/models/library/library";
import { listSearchWords } from "~/models/library/title-text";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon, LibraryIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { Text } from "~/primitives/text";
import { useSavedLibraries } from "~/queries/library/use-saved-libraries";
import { GROUP_ICON_SIZE, ResultGroup } from "./result-group";

function EntryRow({ entry: { copies }, managers }: { entry: LibraryEntry; managers: Instance[] }) {
	const { t } = useTranslation();
	const [title] = copies;
	const names = managers
		.filter(({ id }) => copies.some(({ instanceId }) => instanceId === id))
		.map(({ name }) => name);
	return (
		<ListRow
			leading={<TitleThumbnail title={title} />}
			trailing={<Icon glyph={ChevronRightIcon} size={16} color="secondary" />}
			onPress={() => openTitle(title.instanceId, title.remoteId)}
		>
			<Text variant="rowTitle" numberOfLines={2}>
				{title.title}
			</Text>
			<Text variant="caption" color="secondary" numberOfLines={2}>
				{joinLabels(
					title.year,
					title.searchAlias,
					...names,
					copies.some(({ isMissing }) => isMissing) && t("library.exception.missing"),
				)}
			</Text>
		</ListRow>
	);
}

/** The matches of the saved libraries. They need no request, so they follow each keystroke, offline too. */
export function LibraryGroup({ managers, text }: { managers: Instance[]; text: string }) {
	const { t } = useTranslation();
	const libraries = useSavedLibraries(managers);
	const deferredText = useDeferredValue(text);
	const entries = useMemo(() => mergeLibraries(libraries), [libraries]);
	const matches =
		listSearchWords(deferredText).length > 0 ? rankMatches(entries, deferredText) : [];
	if (matches.length === 0) return null;
	return (
		<ResultGroup
			key={deferredText}
			title={t("search.savedLibrary")}
			icon={<Icon glyph={LibraryIcon} size={GROUP_ICON_SIZE} />}
			term={deferredText}
			items={matches}
			renderItem={(entry) => (
				<EntryRow key={getEntryKey(entry)} entry={entry} managers={managers} />
			)}
		/>
	);
}
