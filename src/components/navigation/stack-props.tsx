import { renderScreenBoundary } from "../crash-boundary";

/** The props of every stack navigator. Each screen draws its own header. */
export const STACK_PROPS = {
	screenOptions: { headerShown: false },
	screenLayout: renderScreenBoundary,
};
