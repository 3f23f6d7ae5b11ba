import { Screen } from "~/components/screen/screen";

export function InstanceDetailPage() {
	return <Screen title="Instance-detail">{null}</Screen>;
}
