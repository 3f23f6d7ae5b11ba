import { Screen } from "~/components/screen/screen";

export function ManualImportPage() {
	return <Screen title="Manual import">{null}</Screen>;
}
