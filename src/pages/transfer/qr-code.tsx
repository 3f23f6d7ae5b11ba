import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { encode } from "uqr";
import { splitIntoParts } from "~/models/instances/transfer-text";
import { Text } from "~/primitives/text";

const PART_INTERVAL_MS = 900;
/** The margin that scanners need, in modules. */
const QUIET_ZONE_SIZE = 4;
export const QR_CODE_MAX_WIDTH = 340;

function createQrPath(content: string): { path: string; size: number } {
	const { data, size } = encode(content, { ecc: "L", border: QUIET_ZONE_SIZE });
	const squares = data.flatMap((row, y) =>
		row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
	);
	return { path: squares.join(""), size };
}

/** Shows `text` as one QR code, or as several in turn. It is black on white in both themes, as scanners expect. */
export function TransferQrCode({ text }: { text: string }) {
	const { t } = useTranslation();
	const parts = splitIntoParts(text);
	const [tickCount, setTickCount] = useState(0);
	const hasSeveralParts = parts.length > 1;
	useEffect(() => {
		if (!hasSeveralParts) return;
		const timer = setInterval(() => setTickCount((count) => count + 1), PART_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [hasSeveralParts]);
	const index = tickCount % parts.length;
	const { path, size } = createQrPath(parts[index] ?? "");
	return (
		<View style={styles.container}>
			<View accessible role="img" aria-label={t("setup.send.qrCode")} style={styles.frame}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
					<Path d={path} fill="#000000" />
				</Svg>
			</View>
			{hasSeveralParts && (
				<Text variant="caption" color="secondary" align="center" isTabular>
					{t("setup.send.part", { number: index + 1, count: parts.length })}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { alignItems: "center", gap: 8 },
	frame: {
		width: "100%",
		maxWidth: QR_CODE_MAX_WIDTH,
		aspectRatio: 1,
		overflow: "hidden",
		borderRadius: theme.radius.card,
		backgroundColor: "#ffffff",
	},
}));
