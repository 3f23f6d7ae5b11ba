import type { CameraAccess, QrCameraComponent } from "./types";

/** In a browser, expo-camera downloads its decoder from a third party's server. The user pastes the text instead. */
export function useCameraAccess(): CameraAccess {
	return { status: "unsupported", request: () => undefined };
}

export const QrCamera: QrCameraComponent = () => null;
