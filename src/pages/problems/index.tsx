import { Screen } from "~/components/screen/screen";

export function ProblemsPage() {
	return <Screen title="Problems">{null}</Screen>;
}
