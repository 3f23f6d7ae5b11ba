require("react-native-gesture-handler/jestSetup");
require("react-native-unistyles/mocks");
require("../../src/theme");
require("../../src/i18n");

// The preset's window is 750 points wide with a `fontScale` of 2, which selects the large text layouts.
require("react-native").Dimensions.set({
	window: { width: 390, height: 844, scale: 3, fontScale: 1 },
});

require("@testing-library/react-native/pure").configure({ asyncUtilTimeout: 15_000 });

// The preset's `jest.fn(Date.now)` would record each of the calls that React makes per component.
performance.now = Date.now;

jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 120, height: 90 }),
}));

// Skia draws natively. The chart's labels and its text alternative are ordinary views.
jest.mock("@shopify/react-native-skia", () => ({
	Canvas: () => null,
	Rect: () => null,
	RoundedRect: () => null,
}));

// SVG draws natively too. Each element becomes one host component with the same props.
jest.mock("react-native-svg", () => {
	const names = "Circle ClipPath Defs G LinearGradient Path Polygon RadialGradient Rect Stop";
	const elements = Object.fromEntries(names.split(" ").map((name) => [name, name]));
	return { __esModule: true, default: "Svg", ...elements };
});

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
	...jest.requireActual("react-native-reanimated/mock"),
	useReducedMotion: () => true,
}));
