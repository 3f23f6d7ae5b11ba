import { Screen } from "~/components/screen/screen";

export function AboutPage() {
	return <Screen title="About">{null}</Screen>;
}
