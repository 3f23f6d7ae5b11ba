import { Screen } from "~/components/screen/screen";

export function InstanceFormPage() {
	return <Screen title="Instance-form">{null}</Screen>;
}
