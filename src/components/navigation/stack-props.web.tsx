import type { ReactNode } from "react";
import { useIsVisible } from "~/queries/use-is-visible";
import { renderScreenBoundary, type ScreenLayoutProps } from "../crash-boundary";

function Scene({ children }: { children: ReactNode }) {
	return (
		<div style={{ display: "contents", visibility: useIsVisible() ? "inherit" : "hidden" }}>
			{children}
		</div>
	);
}

/**
 * By default a covered screen gets `display: none`. Its list would measure every row as 0 high and mount
 * all of them to fill the view. With this presentation the screen keeps its layout, and `Scene` hides it.
 */
export const STACK_PROPS = {
	screenOptions: { headerShown: false, presentation: "transparentModal" },
	screenLayout: (props: ScreenLayoutProps) => <Scene>{renderScreenBoundary(props)}</Scene>,
};
