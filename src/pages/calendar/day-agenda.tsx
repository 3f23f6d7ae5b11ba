import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AllClear } from "~/components/empty-state";
import { formatLongDay, formatRelativeDay } from "~/i18n/format-date";
import { type Day, getCalendarEntryKey, toDay } from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { Card } from "~/primitives/card";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { EntryCard, EntryCardSkeleton } from "./entry-card";

type DayAgendaProps = {
	day: Day;
	/** Undefined while loading. */
	entries: CalendarEntry[] | undefined;
	/** The reads that must all have succeeded before the day is called empty. */
	states: InstanceLoadState[];
	now: number;
};

export function DayAgenda({ day, entries, states, now }: DayAgendaProps) {
	const { t } = useTranslation();
	const relativeDay = formatRelativeDay(day, toDay(now));
	return (
		<Section
			title={relativeDay ?? formatLongDay(day)}
			detail={relativeDay ? formatLongDay(day) : undefined}
		>
			<View style={styles.entries}>
				{entries === undefined && (
					<>
						<EntryCardSkeleton />
						<EntryCardSkeleton />
					</>
				)}
				{entries?.length === 0 && (
					<AllClear states={states} isInline>
						<Card>
							<Text color="secondary" align="center">
								{t("calendar.emptyDay")}
							</Text>
						</Card>
					</AllClear>
				)}
				{entries?.map((entry) => (
					<EntryCard key={getCalendarEntryKey(entry)} entry={entry} now={now} />
				))}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({ entries: { gap: 8 } });
