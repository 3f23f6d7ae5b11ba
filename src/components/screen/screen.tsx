import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useHasSidebar } from "~/hooks/use-has-sidebar";
import { SpinnerAnimationContext } from "~/primitives/spinner";
import { useIsVisible } from "~/queries/use-is-visible";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import { BottomInsetContext, useBottomInset } from "./bottom-inset";
import { type BackgroundProps, ScreenBackground } from "./screen-background";
import { type HeaderProps, ScreenHeader } from "./screen-header";
import { RefreshContext } from "./use-refresh";

type ScreenProps = HeaderProps &
	BackgroundProps & {
		/** Drawn over the tinted background, behind the header and the body. */
		backdrop?: ReactNode;
		/** Enables pull to refresh on the screen's `ScreenScroll` or `ScreenList`. */
		onRefresh?: () => Promise<unknown>;
		/** Buttons that stay at the bottom, above the keyboard. */
		footer?: ReactNode;
		children: ReactNode;
	};

/** The frame of every screen: tinted background, safe areas, header and optional footer. */
export function Screen({
	artwork,
	tint,
	backdrop,
	onRefresh,
	footer,
	children,
	...header
}: ScreenProps) {
	const insets = useSafeAreaInsets();
	const hasSidebar = useHasSidebar();
	const bottomInset = useBottomInset();
	const isVisible = useIsVisible();
	const [isRefreshing, setIsRefreshing] = useState(false);
	function startRefresh(): void {
		setIsRefreshing(true);
		onRefresh?.().finally(() => setIsRefreshing(false));
	}
	return (
		<View aria-hidden={!isVisible} style={styles.screen(insets, hasSidebar, isVisible)}>
			<ScreenBackground artwork={artwork} tint={tint} />
			{backdrop}
			<RefreshContext value={onRefresh ? { isRefreshing, startRefresh } : null}>
				<ScreenHeader {...header} />
				<BottomInsetContext value={footer ? 0 : bottomInset}>
					<SpinnerAnimationContext value={isVisible}>
						<View style={styles.body}>{children}</View>
					</SpinnerAnimationContext>
				</BottomInsetContext>
			</RefreshContext>
			{footer && (
				<KeyboardStickyView offset={{ opened: bottomInset }}>
					<View style={styles.footer(bottomInset)}>
						<View style={styles.footerContent}>{footer}</View>
					</View>
				</KeyboardStickyView>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: ({ top, left, right }: EdgeInsets, hasSidebar: boolean, isVisible: boolean) => ({
		flex: 1,
		overflow: "hidden",
		paddingTop: top,
		// The sidebar covers the left inset.
		paddingLeft: hasSidebar ? 0 : left,
		paddingRight: right,
		backgroundColor: theme.colors.background,
		// A phone detaches the screens of other tabs. A browser would still style, lay out and paint them.
		_web: { contentVisibility: isVisible ? "visible" : "hidden" },
	}),
	body: { flex: 1 },
	footer: (bottomInset: number) => ({
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: 12,
		paddingBottom: bottomInset + 12,
		backgroundColor: theme.colors.background,
	}),
	footerContent: { width: "100%", maxWidth: READABLE_WIDTH, alignSelf: "center" },
}));
