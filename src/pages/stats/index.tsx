import { Screen } from "~/components/screen/screen";

export function StatsPage() {
	return <Screen title="Stats">{null}</Screen>;
}
