import { Screen } from "~/components/screen/screen";

export function AccountPage() {
	return <Screen title="Account">{null}</Screen>;
}
