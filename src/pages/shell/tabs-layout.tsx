import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TABS } from "~/components/navigation/destinations";
import { TAB_BAR_HEIGHT, TabBar } from "~/components/navigation/tab-bar";
import { BottomInsetContext } from "~/components/screen/bottom-inset";
import { useIsWindowWide } from "~/primitives/use-is-wide";

export function TabsLayout() {
	const isWide = useIsWindowWide();
	const { bottom } = useSafeAreaInsets();
	return (
		<BottomInsetContext value={isWide ? bottom : bottom + TAB_BAR_HEIGHT}>
			<Tabs
				screenOptions={{ headerShown: false }}
				tabBar={(props) => !isWide && <TabBar {...props} />}
			>
				{TABS.map(({ group }) => (
					<Tabs.Screen key={group} name={group} />
				))}
			</Tabs>
		</BottomInsetContext>
	);
}
