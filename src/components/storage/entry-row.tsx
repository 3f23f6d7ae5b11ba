import { useTranslation } from "react-i18next";
import { TitleThumbnail } from "~/components/library/title-heading";
import { openTitle } from "~/components/navigation/title-links";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import type { Audience } from "~/models/storage/audience";
import type { StorageEntry } from "~/models/storage/storage-lists";
import { getTitleItemKey } from "~/queries/library/title-keys";
import { createQueryKey } from "~/queries/query-keys";
import { describeEntry, describeOtherCopy, describePlays, joinUserNames } from "./entry-text";
import { type RowSelection, StorageRow } from "./storage-row";

type EntryRowProps = RowSelection & {
	entry: StorageEntry;
	/** Null without Tautulli, and until its history has been read. */
	audience: Audience | null;
};

export function EntryRow({ entry, audience, ...selection }: EntryRowProps) {
	const { t } = useTranslation();
	const getName = useInstanceNameGetter();
	const { title, sizeBytes } = entry;
	const requests = audience?.listRequests(title) ?? [];
	const requesters =
		requests.length > 0 ? t("storage.row.requestedBy", { names: joinUserNames(requests) }) : null;
	return (
		<StorageRow
			{...selection}
			leading={<TitleThumbnail title={title} />}
			name={title.title}
			lines={[
				describeEntry(entry),
				requesters,
				describeOtherCopy(entry, getName),
				audience && describePlays(title, audience),
			]}
			sizeBytes={sizeBytes}
			instanceName={getName(title.instanceId)}
			badge={
				<UnconfirmedBadge
					queryKey={createQueryKey(title.instanceId, "titles")}
					itemKey={getTitleItemKey(title)}
				/>
			}
			onOpen={() => openTitle(title.instanceId, title.remoteId)}
		/>
	);
}
