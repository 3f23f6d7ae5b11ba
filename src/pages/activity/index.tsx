import { Screen } from "~/components/screen/screen";

export function ActivityPage() {
	return <Screen title="Activity">{null}</Screen>;
}
