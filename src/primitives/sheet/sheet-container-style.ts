import type { ViewStyle } from "react-native";

/** The style of the view that clips a bottom sheet. A phone needs none beyond the library's. */
export const SHEET_CONTAINER_STYLE: ViewStyle = {};
