import { Screen } from "~/components/screen/screen";

export function InstancesPage() {
	return <Screen title="Instances">{null}</Screen>;
}
