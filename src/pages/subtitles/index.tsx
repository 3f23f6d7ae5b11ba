import { Screen } from "~/components/screen/screen";

export function SubtitlesPage() {
	return <Screen title="Subtitles">{null}</Screen>;
}
