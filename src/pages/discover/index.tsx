import { Screen } from "~/components/screen/screen";

export function DiscoverPage() {
	return <Screen title="Discover">{null}</Screen>;
}
