import { Screen } from "~/components/screen/screen";

export function ClientPage() {
	return <Screen title="Client">{null}</Screen>;
}
