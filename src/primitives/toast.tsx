import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { StyleSheet } from "react-native-unistyles";
import { Notice, type NoticeTone } from "./notice";

type ToastContent = { tone?: NoticeTone; title: string; message?: string };

export function showToast({ tone = "success", title, message }: ToastContent): void {
	Toast.show({
		type: "notice",
		props: { tone, title, message },
		visibilityTime: tone === "error" || tone === "warning" ? 6000 : 3000,
	});
	AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ""}`);
}

function renderToast({ props, isVisible }: ToastConfigParams<Required<ToastContent>>) {
	return (
		<View aria-hidden={!isVisible} style={styles.toast}>
			<Notice {...props} />
		</View>
	);
}

export function ToastHost() {
	return <Toast config={{ notice: renderToast }} topOffset={useSafeAreaInsets().top + 8} />;
}

const styles = StyleSheet.create((theme) => ({
	toast: {
		width: "92%",
		maxWidth: 440,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.elevated,
		boxShadow: "0 8px 24px rgba(0, 0, 0, 0.28)",
	},
}));
