import { useAtomValue } from "jotai";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import { LoadNotices, selectGroupedStates } from "~/components/load-notices";
import type { Instance } from "~/models/instances/instance";
import type { LookupTerm } from "~/models/library/search-term";
import { OfflineIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { instanceChecksAtom, isConnectedAtom } from "~/state/instance-checks";
import { IndexerGroup } from "./indexer-group";
import { ManagerGroup } from "./manager-group";
import { useLinkedTitle } from "./use-linked-title";

type ServiceResultsProps = { managers: Instance[]; indexers: Instance[]; lookup: LookupTerm };

/** One group for each service that can answer `lookup`. A link is sent only to Sonarr and Radarr. */
export function ServiceResults({
	managers,
	indexers,
	lookup: { term, kinds },
}: ServiceResultsProps) {
	const { t } = useTranslation();
	const isConnected = useAtomValue(isConnectedAtom);
	const askedManagers = managers.filter(
		({ type }) => kinds === null || kinds.some((kind) => kind === SERVICES[type].titleKind),
	);
	useLinkedTitle(kinds !== null && isConnected ? askedManagers : [], term);
	const askedIndexers = kinds === null ? indexers : [];
	const checks = useAtomValue(instanceChecksAtom);
	const groupedStates = selectGroupedStates(
		[...askedManagers, ...askedIndexers].map((instance) => ({
			instance,
			failure: checks[instance.id]?.failure ?? null,
			updatedAt: null,
		})),
	);
	const hasOwnGroup = ({ id }: Instance) =>
		!groupedStates.some(({ instance }) => instance.id === id);
	if (!isConnected) {
		return (
			<Notice
				tone="warning"
				icon={OfflineIcon}
				title={t("common.offline.title")}
				message={t("search.offline")}
			/>
		);
	}
	if (kinds !== null && askedManagers.length === 0)
		return <Notice tone="neutral" message={t("search.noLinkService")} />;
	return (
		<>
			{groupedStates.length > 0 && <LoadNotices states={groupedStates} />}
			{askedManagers.filter(hasOwnGroup).map((instance) => (
				<Fragment key={instance.id}>
					<ManagerGroup instance={instance} term={term} target="titles" />
					{instance.type === "lidarr" && (
						<ManagerGroup instance={instance} term={term} target="albums" />
					)}
				</Fragment>
			))}
			{askedIndexers.filter(hasOwnGroup).map((instance) => (
				<IndexerGroup key={instance.id} instance={instance} term={term} />
			))}
		</>
	);
}
