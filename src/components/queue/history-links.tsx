import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { ActivityIcon } from "~/primitives/icons";
import { openClientHistory } from "./row-links";

/** Leads from the newest finished jobs to the whole history of each Usenet client among `instances`. */
export function HistoryLinks({ instances }: { instances: Instance[] }) {
	const { t } = useTranslation();
	return (
		<View style={styles.links}>
			{instances
				.filter(({ type }) => SERVICES[type].protocol === "usenet")
				.map(({ id, name }) => (
					<Button
						key={id}
						label={t("clients.history.title", { name })}
						icon={ActivityIcon}
						variant="secondary"
						isCompact
						onPress={() => openClientHistory(id)}
						style={styles.link}
					/>
				))}
		</View>
	);
}

const styles = StyleSheet.create({
	links: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	link: { flexGrow: 1 },
});
