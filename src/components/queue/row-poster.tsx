import { formatReleaseName } from "~/i18n/format";
import type { TitleReference } from "~/models/queue/queue-item";
import type { QueueRow } from "~/models/queue/queue-row";
import type { IconGlyph } from "~/primitives/icon";
import { FileIcon } from "~/primitives/icons";
import type { SheetHeading } from "~/primitives/sheet/sheet";
import { getPosterAspectRatio } from "../library/title-heading";
import { Poster } from "../poster";
import { getRowTitle } from "./row-text";

export const ROW_POSTER_WIDTH = 44;

type RowPosterProps = {
	instanceId?: string;
	title: TitleReference | null | undefined;
	width?: number;
	/** Shown when `title` is absent. */
	placeholderIcon?: IconGlyph;
};

/** The poster of a list row that can lack a library title, such as a download or a history event. */
export function RowPoster({
	instanceId,
	title,
	width = ROW_POSTER_WIDTH,
	placeholderIcon = FileIcon,
}: RowPosterProps) {
	return (
		<Poster
			instanceId={instanceId}
			location={title?.poster}
			title={title?.title ?? ""}
			placeholderIcon={title ? undefined : placeholderIcon}
			aspectRatio={title ? getPosterAspectRatio(title.kind) : undefined}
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
