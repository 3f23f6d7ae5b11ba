import { Screen } from "~/components/screen/screen";

export function MissingSubtitlesPage() {
	return <Screen title="Missing-subtitles">{null}</Screen>;
}
