import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { NotFoundScreen } from "~/components/not-found-screen";
import { hasInstancesAtom } from "~/state/instances";

export function NotFoundPage() {
	return useAtomValue(hasInstancesAtom) ? <NotFoundScreen /> : <Redirect href="/welcome" />;
}
