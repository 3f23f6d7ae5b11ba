import { Screen } from "~/components/screen/screen";

export function IndexersPage() {
	return <Screen title="Indexers">{null}</Screen>;
}
