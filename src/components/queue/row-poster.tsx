import { formatReleaseName } from "~/i18n/format";
import type { TitleReference } from "~/models/queue/queue-item";
import type { QueueRow } from "~/models/queue/queue-row";
import { FileIcon } from "~/primitives/icons";
import type { SheetHeading } from "~/primitives/sheet/sheet";
import { Poster } from "../poster";
import { getRowTitle } from "./row-text";

export const ROW_POSTER_WIDTH = 44;

type RowPosterProps = {
	instanceId?: string;
	title: TitleReference | null | undefined;
	width?: number;
};

/** The poster of a download or a history event. One without a library title gets a file icon. */
export function RowPoster({ instanceId, title, width = ROW_POSTER_WIDTH }: RowPosterProps) {
	return (
		<Poster
			instanceId={instanceId}
			location={title?.poster}
			title={title?.title ?? ""}
			placeholderIcon={title ? undefined : FileIcon}
			aspectRatio={title?.kind === "artist" || title?.kind === "audiobook" ? 1 : undefined}
			width={width}
		/>
	);
}

export function getRowHeading(row: QueueRow): SheetHeading {
	const { item } = row;
	return {
		title: formatReleaseName(getRowTitle(row)),
		subtitle: item?.title && formatReleaseName(item.releaseName),
		leading: <RowPoster instanceId={item?.instanceId} title={item?.title} />,
	};
}
