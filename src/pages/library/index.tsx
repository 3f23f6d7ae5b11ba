import { Screen } from "~/components/screen/screen";

export function LibraryPage() {
	return (
		<Screen title="Library" isRoot>
			{null}
		</Screen>
	);
}
