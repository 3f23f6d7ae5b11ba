import { Screen } from "~/components/screen/screen";

export function SearchPage() {
	return <Screen title="Search">{null}</Screen>;
}
