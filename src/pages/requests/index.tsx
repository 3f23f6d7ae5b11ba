import { Screen } from "~/components/screen/screen";

export function RequestsPage() {
	return <Screen title="Requests">{null}</Screen>;
}
