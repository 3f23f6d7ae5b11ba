import { Screen } from "~/components/screen/screen";

export function NotificationsPage() {
	return <Screen title="Notifications">{null}</Screen>;
}
