import { Screen } from "~/components/screen/screen";

export function QueuePage() {
	return (
		<Screen title="Queue" isRoot>
			{null}
		</Screen>
	);
}
