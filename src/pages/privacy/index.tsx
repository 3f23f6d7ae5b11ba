import { Screen } from "~/components/screen/screen";

export function PrivacyPage() {
	return <Screen title="Privacy">{null}</Screen>;
}
