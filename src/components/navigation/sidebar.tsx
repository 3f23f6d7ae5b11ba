import { usePathname, useRootNavigationState, useSegments } from "expo-router";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { SIDEBAR_WIDTH } from "~/hooks/use-content-width";
import { useOpenInTabs } from "~/hooks/use-open-in-tabs";
import { Icon } from "~/primitives/icon";
import { Logo } from "~/primitives/logo";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { MIN_TARGET_SIZE } from "~/theme/tokens";
import { DestinationBadge } from "./destination-badge";
import { DESTINATIONS, type Destination, STACK_DESTINATIONS, TABS } from "./destinations";
import { findFocusedSplitDestination } from "./split-routes";

const SECTIONS: readonly (readonly Destination[])[] = [
	["dashboard", "library", "calendar", "queue"],
	STACK_DESTINATIONS,
	["instances", "more"],
];

const SETUP_PATHS = ["/connect", "/add-stack", "/copy-setup", "/receive-setup"];

/** The entry whose screen is open, or else the list or the tab from which that screen was opened. */
function useSelectedDestination(): Destination {
	const pathname = usePathname();
	const segments: string[] = useSegments();
	const listEntry = findFocusedSplitDestination(useRootNavigationState());
	if (SETUP_PATHS.includes(pathname)) return "instances";
	const openEntry = SECTIONS.flat().find(
		(destination) => DESTINATIONS[destination].path === `/${pathname.split("/")[1]}`,
	);
	const tabEntry = TABS.find(({ group }) => segments.includes(group))?.destination;
	return openEntry ?? listEntry ?? tabEntry ?? "more";
}

export function Sidebar() {
	const { t } = useTranslation();
	const selectedDestination = useSelectedDestination();
	const openInTabs = useOpenInTabs();
	return (
		<View role="navigation" style={styles.sidebar(useSafeAreaInsets())}>
			<View style={styles.brand}>
				<Logo size={24} />
				<Text variant="section">Cuestack</Text>
			</View>
			<ScrollView>
				{SECTIONS.map((section, index) => (
					<Fragment key={section[0]}>
						{index > 0 && <View style={styles.divider} />}
						{section.map((destination) => {
							const isSelected = destination === selectedDestination;
							const color = isSelected ? "primary" : "secondary";
							const { icon, path } = DESTINATIONS[destination];
							return (
								<Pressable
									key={destination}
									role="link"
									aria-current={isSelected ? "page" : undefined}
									onPress={() => openInTabs(path)}
									style={styles.entry(isSelected)}
								>
									<Icon glyph={icon} color={color} isBold={isSelected} />
									<Text variant="rowTitle" color={color} style={styles.label}>
										{t(`navigation.${destination}`)}
									</Text>
									<DestinationBadge destination={destination} />
								</Pressable>
							);
						})}
					</Fragment>
				))}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	sidebar: ({ top, bottom, left }: EdgeInsets) => ({
		width: SIDEBAR_WIDTH + left,
		paddingTop: top,
		paddingBottom: bottom,
		paddingLeft: 12 + left,
		paddingRight: 12,
		borderRightWidth: StyleSheet.hairlineWidth,
		borderRightColor: theme.colors.divider,
		backgroundColor: theme.colors.background,
	}),
	brand: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: 64,
		paddingHorizontal: 12,
	},
	label: { flex: 1 },
	divider: { height: StyleSheet.hairlineWidth, margin: 12, backgroundColor: theme.colors.divider },
	entry: (isSelected: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: MIN_TARGET_SIZE,
		paddingHorizontal: 12,
		borderRadius: theme.radius.control,
		backgroundColor: isSelected ? theme.colors.fill : "transparent",
	}),
}));
