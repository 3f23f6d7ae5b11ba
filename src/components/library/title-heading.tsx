import { Poster } from "~/components/poster";
import { joinLabels } from "~/i18n/format";
import type { Title, TitleKind } from "~/models/library/title";
import type { SheetHeading } from "~/primitives/sheet/sheet";

export function getPosterAspectRatio(kind: TitleKind): number {
	return kind === "artist" || kind === "audiobook" ? 1 : 2 / 3;
}

export function TitleThumbnail({ title }: { title: Title }) {
	return (
		<Poster
			instanceId={title.instanceId}
			location={title.poster}
			title={title.title}
			width={44}
			aspectRatio={getPosterAspectRatio(title.kind)}
		/>
	);
}

/** Names the title and the instance that a sheet's actions affect. */
export function getTitleHeading(title: Title, instanceName: string | undefined): SheetHeading {
	return {
		title: title.title,
		subtitle: joinLabels(title.year, instanceName),
		leading: <TitleThumbnail title={title} />,
	};
}
