import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { parseRouteId } from "~/hooks/use-title-route";
import { useTitleStates } from "~/hooks/use-video-library";
import { formatCount, joinLabels } from "~/i18n/format";
import { MovieIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { SegmentedControl } from "~/primitives/segmented-control";
import { usePerson, useTmdbImageUrl } from "~/queries/discovery/discovery";
import { DiscoveryGate } from "../discovery-gate";
import { ListFooter } from "../list-footer";
import { TitleGrid } from "../title-grid";
import { Unavailable } from "../unavailable";
import { PersonHeader } from "./person-header";

const CREDIT_TYPES = ["castCredits", "crewCredits"] as const;

type CreditType = (typeof CREDIT_TYPES)[number];

function PersonScreen({ personId }: { personId: number }) {
	const { t } = useTranslation();
	const { states, refetch: refetchStates } = useTitleStates();
	const { data: person, error, refetch } = usePerson(personId);
	const [selectedType, setSelectedType] = useState<CreditType>();
	const isMostlyCrew = person && person.crewCredits.length > person.castCredits.length;
	const creditType = selectedType ?? (isMostlyCrew ? "crewCredits" : "castCredits");
	const credits = person?.[creditType];
	const tintUrl = useTmdbImageUrl("w185", person?.portraitPath ?? credits?.[0]?.posterPath);
	const hasBothTypes = person && CREDIT_TYPES.every((type) => person[type].length > 0);

	return (
		<Screen
			title={person?.name ?? ""}
			isTitleHidden
			artwork={{ location: tintUrl }}
			onRefresh={() => Promise.all([refetch(), refetchStates()])}
		>
			{error && !person ? (
				<ScreenScroll>
					<Unavailable error={error} />
				</ScreenScroll>
			) : (
				<TitleGrid
					titles={credits}
					states={states}
					getCaption={({ year, role }) => joinLabels(year, role)}
					header={
						<>
							<PersonHeader person={person} states={states} />
							{hasBothTypes && (
								<SegmentedControl<CreditType>
									segments={CREDIT_TYPES.map((value) => ({
										value,
										label: joinLabels(
											t(`discover.person.${value}`),
											formatCount(person[value].length),
										),
									}))}
									selectedValue={creditType}
									onChange={setSelectedType}
									isNarrow
								/>
							)}
						</>
					}
					emptyState={<MessagePanel icon={MovieIcon} title={t("discover.person.noCredits")} />}
					footer={<ListFooter />}
				/>
			)}
		</Screen>
	);
}

export function PersonPage() {
	const personId = parseRouteId(useLocalSearchParams<{ personId: string }>().personId);
	if (personId === null) return <NotFoundScreen />;
	return (
		<DiscoveryGate>
			<PersonScreen personId={personId} />
		</DiscoveryGate>
	);
}
