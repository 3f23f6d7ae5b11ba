import { Screen } from "~/components/screen/screen";

export function DashboardPage() {
	return (
		<Screen title="Dashboard" isRoot>
			{null}
		</Screen>
	);
}
