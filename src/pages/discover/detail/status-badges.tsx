import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Instance } from "~/models/instances/instance";
import type { Availability } from "~/models/requests/media-request";
import { Badge } from "~/primitives/badge";

const AVAILABILITY_TONES = {
	not_requested: "neutral",
	pending: "warning",
	processing: "progress",
	partially_available: "success",
	available: "success",
	blocklisted: "error",
} as const;

type StatusBadgesProps = {
	/** The managers that have the title. */
	managers: Instance[];
	requestStates: { instance: Instance; is4k: boolean; availability: Availability }[];
};

/** One badge for each service and resolution that has a record of the title. */
export function StatusBadges({ managers, requestStates }: StatusBadgesProps) {
	const { t } = useTranslation();
	const knownStates = requestStates.filter(({ availability }) => availability !== "not_requested");
	if (managers.length + knownStates.length === 0) return null;
	return (
		<View style={styles.badges}>
			{managers.map(({ id, name }) => (
				<Badge key={id} label={t("discover.inInstance", { name })} tone="success" />
			))}
			{knownStates.map(({ instance, is4k, availability }) => (
				<Badge
					key={`${instance.id}/${is4k}`}
					label={t(is4k ? "discover.requestState4k" : "discover.requestState", {
						name: instance.name,
						state: t(`requests.availability.${availability}`),
					})}
					tone={AVAILABILITY_TONES[availability]}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
