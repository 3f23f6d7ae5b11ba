import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ServiceType } from "~/models/instances/instance";
import type { IconGlyph } from "~/primitives/icon";
import {
	BookIcon,
	ChartIcon,
	DownloadIcon,
	IndexerIcon,
	MovieIcon,
	MusicIcon,
	RequestIcon,
	SeriesIcon,
	SubtitleIcon,
} from "~/primitives/icons";

export const SERVICE_STYLES: Record<ServiceType, { glyph: IconGlyph; color: string }> = {
	sonarr: { glyph: SeriesIcon, color: "#35a8e0" },
	radarr: { glyph: MovieIcon, color: "#eaa21a" },
	lidarr: { glyph: MusicIcon, color: "#2fb56d" },
	listenarr: { glyph: BookIcon, color: "#14b8b0" },
	prowlarr: { glyph: IndexerIcon, color: "#f0683a" },
	bazarr: { glyph: SubtitleIcon, color: "#d95fd9" },
	seerr: { glyph: RequestIcon, color: "#9b7bff" },
	tautulli: { glyph: ChartIcon, color: "#f0649a" },
	sabnzbd: { glyph: DownloadIcon, color: "#bfb400" },
	nzbget: { glyph: DownloadIcon, color: "#74b52c" },
	qbittorrent: { glyph: DownloadIcon, color: "#5b7ff5" },
	transmission: { glyph: DownloadIcon, color: "#e5403d" },
	deluge: { glyph: DownloadIcon, color: "#8798ab" },
};

export function ServiceIcon({ type, size = 32 }: { type: ServiceType; size?: number }) {
	const { glyph: Glyph, color } = SERVICE_STYLES[type];
	return (
		<View aria-hidden style={styles.tile(size, color)}>
			<Glyph size={Math.round(size * 0.58)} color={color} variant="Bold" />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: (size: number, color: string) => ({
		width: size,
		height: size,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: size * 0.28,
		backgroundColor: `${color}2e`,
	}),
});
