import { Platform } from "react-native";
import { FADE_DURATION_MS } from "~/theme/tokens";

/** The `transition` of an expo-image view. On Android, a cancelled fade leaves a recycled view blank. */
export const ARTWORK_TRANSITION_MS = Platform.OS === "android" ? 0 : FADE_DURATION_MS;
