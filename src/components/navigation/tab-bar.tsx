import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import type { EdgeInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { DestinationBadge } from "./destination-badge";
import { DESTINATIONS, TABS } from "./destinations";

export const TAB_BAR_HEIGHT = 58;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
	const { t } = useTranslation();
	const { isDark } = useUnistyles().theme;
	const selectedGroup = state.routes[state.index]?.name;

	function selectTab(group: string): void {
		// The selected tab's stack returns to its first screen when it receives this event.
		const target = state.routes.find(({ name }) => name === group)?.key;
		navigation.emit({ type: "tabPress", target, canPreventDefault: true });
		if (group !== selectedGroup) navigation.navigate(group);
	}

	return (
		<BlurView
			intensity={60}
			tint={isDark ? "dark" : "light"}
			style={{ position: "absolute", left: 0, right: 0, bottom: 0 }}
		>
			<View role="tablist" style={styles.bar(insets)}>
				{TABS.map(({ group, destination }) => {
					const isSelected = group === selectedGroup;
					const color = isSelected ? "primary" : "secondary";
					return (
						<Pressable
							key={group}
							role="tab"
							aria-selected={isSelected}
							onPress={() => selectTab(group)}
							style={styles.tab}
						>
							<Icon
								glyph={DESTINATIONS[destination].icon}
								size={24}
								color={color}
								isBold={isSelected}
							/>
							<View style={styles.badge}>
								<DestinationBadge destination={destination} />
							</View>
							<Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
								{t(`navigation.${destination}`)}
							</Text>
						</Pressable>
					);
				})}
			</View>
		</BlurView>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: ({ bottom, left, right }: EdgeInsets) => ({
		flexDirection: "row",
		height: TAB_BAR_HEIGHT + bottom,
		paddingBottom: bottom,
		paddingLeft: left,
		paddingRight: right,
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: theme.colors.divider,
		// Android draws no blur, so rows would show through a translucent bar.
		backgroundColor: Platform.OS === "android" ? theme.colors.background : theme.colors.bar,
	}),
	badge: { position: "absolute", top: 4, left: "50%", marginLeft: 5 },
	tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 3 },
}));
