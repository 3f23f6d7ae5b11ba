import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState, StyleSheet } from "react-native";
import type { CameraAccess, QrCameraComponent } from "./types";

export function useCameraAccess(): CameraAccess {
	const [permission, request, readPermission] = useCameraPermissions();
	// The user can grant the permission in the system's settings while the app is in the background.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") readPermission();
		});
		return () => subscription.remove();
	}, [readPermission]);
	if (!permission) return { status: "pending", request };
	if (permission.granted) return { status: "granted", request };
	return { status: permission.canAskAgain ? "undetermined" : "blocked", request };
}

export const QrCamera: QrCameraComponent = ({ onScan }) => (
	<CameraView
		style={StyleSheet.absoluteFill}
		barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
		onBarcodeScanned={({ data }) => onScan(data)}
	/>
);
