import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { PolicyRow } from "~/components/account/policy-row";
import { TmdbAttribution } from "~/components/discovery/tmdb-attribution";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { SERVICE_TYPES } from "~/models/instances/instance";
import { BlockIcon, BookIcon, InstancesIcon, NoMediaIcon, PrivacyIcon } from "~/primitives/icons";
import { Logo } from "~/primitives/logo";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { useRuntime } from "~/runtime/app-runtime";

const STANCE_POINTS = [
	{ key: "control", icon: InstancesIcon },
	{ key: "noPlayback", icon: NoMediaIcon },
	{ key: "noSources", icon: BlockIcon },
] as const;

const SERVICE_LABELS = SERVICE_TYPES.map((type) => SERVICES[type].label);

export function AboutPage() {
	const { t } = useTranslation();
	const { backend, device } = useRuntime().dependencies;
	return (
		<Screen title={t("navigation.about")}>
			<ScreenScroll isNarrow gap={20}>
				<View style={styles.identity}>
					<View style={styles.logoTile}>
						<Logo size={46} />
					</View>
					<Text variant="title" role="heading">
						{t("about.name")}
					</Text>
					<Text color="secondary" selectable>
						{t("about.version", { version: device.appVersion })}
					</Text>
				</View>
				<RowGroup title={t("about.principles.title")}>
					{STANCE_POINTS.map(({ key, icon }) => (
						<Row
							key={key}
							icon={icon}
							title={t(`about.principles.${key}.title`)}
							subtitle={t(`about.principles.${key}.message`)}
						/>
					))}
				</RowGroup>
				<RowGroup
					title={t("about.legal")}
					footnote={t("about.nonAffiliation", {
						others: SERVICE_LABELS.slice(0, -1).join(", "),
						last: SERVICE_LABELS.at(-1),
					})}
				>
					<Row
						icon={PrivacyIcon}
						title={t("privacy.link")}
						onPress={() => router.navigate("/privacy")}
					/>
					{backend.url !== null && <PolicyRow backendUrl={backend.url} />}
					<Row
						icon={BookIcon}
						title={t("about.licences.title")}
						onPress={() => router.push("/licences")}
					/>
				</RowGroup>
				<RowGroup title={t("about.credits")}>
					<View style={styles.credits}>
						<TmdbAttribution />
					</View>
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	identity: { alignItems: "center", gap: 2, paddingVertical: 8 },
	logoTile: {
		width: 84,
		height: 84,
		marginBottom: 10,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 24,
		backgroundColor: theme.colors.surface,
	},
	credits: { paddingVertical: 10 },
}));
