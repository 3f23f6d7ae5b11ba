import { Screen } from "~/components/screen/screen";

export function DownloadPage() {
	return <Screen title="Download">{null}</Screen>;
}
