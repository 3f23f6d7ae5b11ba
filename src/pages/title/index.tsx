import { NotFoundScreen } from "~/components/not-found-screen";
import { useTitleRoute } from "~/hooks/use-title-route";
import { TitleScreen } from "./title-screen";

export function TitlePage() {
	const route = useTitleRoute();
	if (!route) return <NotFoundScreen />;
	// The instance chips replace the route's parameters. Nothing of one copy carries over to another.
	return <TitleScreen key={`${route.instance.id}/${route.remoteId}`} {...route} />;
}
