import { Screen } from "~/components/screen/screen";

export function TitlePage() {
	return <Screen title="Title">{null}</Screen>;
}
