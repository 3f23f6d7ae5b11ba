import { Stack, useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { type ComponentProps, createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import type { ScreenLayoutProps } from "~/components/crash-boundary";
import { DESTINATIONS } from "~/components/navigation/destinations";
import {
	findSplit,
	isListName,
	type ListName,
	SPLIT_LISTS,
	type Split,
} from "~/components/navigation/split-routes";
import { STACK_PROPS } from "~/components/navigation/stack-props";
import { ListPaneContext } from "~/components/navigation/use-detail-link";
import { SIDEBAR_WIDTH } from "~/hooks/use-content-width";
import { MessagePanel } from "~/primitives/message-panel";
import { PaneWidthContext } from "~/primitives/use-is-wide";
import { ListVisibilityContext, useIsVisible } from "~/queries/use-is-visible";
import { byteUnitSystemAtom } from "~/state/appearance";

const SPLIT_MIN_WINDOW_WIDTH = 1000;
const MIN_LIST_WIDTH = 360;
const MAX_LIST_WIDTH = 440;
const LIST_WIDTH_FRACTION = 0.42;

type StackLayoutProps = Parameters<NonNullable<ComponentProps<typeof Stack>["layout"]>>[0];

type Panes = { split: Split | null; listWidth: number; detailWidth: number };

/** Null in a window that is too narrow for two panes. */
const PanesContext = createContext<Panes | null>(null);

function usePanes(routes: StackLayoutProps["state"]["routes"]): Panes | null {
	const { width } = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	if (width < SPLIT_MIN_WINDOW_WIDTH) return null;
	const availableWidth = width - SIDEBAR_WIDTH - left - right;
	const preferredWidth = Math.round(availableWidth * LIST_WIDTH_FRACTION);
	const listWidth = Math.min(MAX_LIST_WIDTH, Math.max(MIN_LIST_WIDTH, preferredWidth));
	return { split: findSplit(routes), listWidth, detailWidth: availableWidth - listWidth };
}

/**
 * In a wide window, draws the stack's lists above the left part of the stack. A covered list stays
 * mounted there, so that it keeps its filter and scroll offset.
 */
function StackLayout({ state, descriptors, navigation, children }: StackLayoutProps) {
	const panes = usePanes(state.routes);
	const isTabFocused = useIsFocused();
	const lists = panes ? state.routes.filter(({ name }) => isListName(name)) : [];
	const details = panes?.split?.details ?? [];
	const listPane = {
		detail: details[0],
		closeDetail(): void {
			const payload = { count: details.length };
			if (details.length > 0) navigation.dispatch({ type: "POP", payload, target: state.key });
		},
	};
	return (
		<PanesContext value={panes}>
			<View style={styles.fill}>
				{lists.map(({ key }) => {
					const isShown = key === panes?.split?.list.key;
					return (
						<View key={key} style={styles.listPane(panes?.listWidth ?? 0, isShown)}>
							<ListVisibilityContext value={isShown && isTabFocused}>
								<ListPaneContext value={listPane}>{descriptors[key]?.render()}</ListPaneContext>
							</ListVisibilityContext>
						</View>
					);
				})}
				{children}
			</View>
		</PanesContext>
	);
}

function NoSelection({ listName }: { listName: ListName }) {
	const { t } = useTranslation();
	const { destination } = SPLIT_LISTS[listName];
	return (
		<View aria-hidden={!useIsVisible()} style={styles.noSelection}>
			<MessagePanel
				icon={DESTINATIONS[destination].icon}
				iconColor="secondary"
				title={t(`navigation.noSelection.${destination}`)}
			/>
		</View>
	);
}

/** A list's route is rendered twice in a wide window: as its pane, and as the empty detail in the stack. */
function RouteLayout({ route, children }: ScreenLayoutProps): ReactNode {
	const panes = use(PanesContext);
	const isInListPane = use(ListPaneContext) !== null;
	// A new key mounts the screen again, which formats its sizes in the new units.
	const unitKey = useAtomValue(byteUnitSystemAtom);
	if (isInListPane)
		return (
			<PaneWidthContext key={unitKey} value={panes?.listWidth ?? null}>
				{children}
			</PaneWidthContext>
		);
	const listName = panes && isListName(route.name) ? route.name : null;
	const isDetail = panes?.split?.details.some(({ key }) => key === route.key) ?? false;
	const pane = isDetail || listName ? panes : null;
	return (
		<View style={styles.route(pane?.listWidth ?? 0)}>
			<PaneWidthContext key={unitKey} value={pane?.detailWidth ?? null}>
				{listName ? <NoSelection listName={listName} /> : children}
			</PaneWidthContext>
		</View>
	);
}

function renderStackLayout(props: StackLayoutProps) {
	return <StackLayout {...props} />;
}

function renderRouteLayout({ route, children }: ScreenLayoutProps) {
	return STACK_PROPS.screenLayout({
		route,
		children: <RouteLayout route={route}>{children}</RouteLayout>,
	});
}

/** The stack of one tab. From `SPLIT_MIN_WINDOW_WIDTH`, a list stands beside its detail. */
export function TabStack() {
	return <Stack {...STACK_PROPS} layout={renderStackLayout} screenLayout={renderRouteLayout} />;
}

const styles = StyleSheet.create((theme) => ({
	fill: { flex: 1 },
	route: (paddingLeft: number) => ({ flex: 1, paddingLeft }),
	listPane: (width: number, isShown: boolean) => ({
		position: "absolute",
		top: 0,
		bottom: 0,
		left: 0,
		width,
		zIndex: 1,
		opacity: isShown ? 1 : 0,
		pointerEvents: isShown ? "auto" : "none",
		borderRightWidth: StyleSheet.hairlineWidth,
		borderRightColor: theme.colors.divider,
	}),
	noSelection: { flex: 1, backgroundColor: theme.colors.background },
}));
