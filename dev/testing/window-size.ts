import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

/** The size stays until the test file ends. */
export async function setWindowSize(size: { width: number; height: number }): Promise<void> {
	await act(async () => Dimensions.set({ window: { ...Dimensions.get("window"), ...size } }));
}
