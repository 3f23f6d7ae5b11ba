import { router } from "expo-router";
import { useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "~/primitives/icon";
import { InstancesIcon, ProIcon, SettingsIcon } from "~/primitives/icons";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useRuntime } from "~/runtime/app-runtime";
import { FAKE_INSTANCE_NAMES, type FakeInstanceName } from "../test-logins";
import { BillingMenu } from "./billing-menu";
import { connectFakes, type InstanceIds } from "./connect-fakes";
import { getStackUrl } from "./stack-url";

declare global {
	/** Lets Playwright do what the menu does, and open a route without reloading the page. */
	var cuestackDev: {
		connectFakes(names: FakeInstanceName[], mountName?: string): Promise<InstanceIds>;
		navigate(path: string): void;
	};
}

export function DeveloperMenu() {
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	useEffect(() => {
		globalThis.cuestackDev = {
			connectFakes: (names, mountName) => connectFakes(runtime, getStackUrl(), names, mountName),
			navigate: (path) => router.navigate(path as Parameters<typeof router.navigate>[0]),
		};
	}, [runtime]);

	const menu = (
		<MenuSheet
			title="Developer menu"
			subtitle={getStackUrl()}
			actions={[
				{
					label: "Connect the fake stack",
					description: "Adds every fake server with its test login.",
					icon: InstancesIcon,
					onPress: () => connectFakes(runtime, getStackUrl(), FAKE_INSTANCE_NAMES),
				},
				{
					label: "Fake store",
					description: "Simulates a cancelled or failed purchase, or a lapse.",
					icon: ProIcon,
					onPress: () => openSheet(<BillingMenu />),
				},
			]}
		/>
	);
	return (
		<Pressable
			role="button"
			aria-label="Developer menu"
			testID="developer-menu"
			hitSlop={12}
			onPress={() => openSheet(menu)}
			style={styles.handle}
		>
			<Icon glyph={SettingsIcon} size={14} color="onArtwork" />
		</Pressable>
	);
}

const styles = StyleSheet.create({
	handle: {
		position: "absolute",
		right: 0,
		top: "45%",
		width: 16,
		height: 48,
		justifyContent: "center",
		alignItems: "center",
		borderTopLeftRadius: 8,
		borderBottomLeftRadius: 8,
		backgroundColor: "#6a3df0",
	},
});
