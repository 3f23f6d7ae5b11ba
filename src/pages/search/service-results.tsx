import { useAtomValue } from "jotai";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instances/instance";
import type { LookupTerm } from "~/models/library/search-term";
import { OfflineIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { isConnectedAtom } from "~/state/instance-checks";
import { IndexerGroup } from "./indexer-group";
import { ManagerGroup } from "./manager-group";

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
			{askedManagers.map((instance) => (
				<Fragment key={instance.id}>
					<ManagerGroup instance={instance} term={term} target="titles" />
					{instance.type === "lidarr" && (
						<ManagerGroup instance={instance} term={term} target="albums" />
					)}
				</Fragment>
			))}
			{kinds === null &&
				indexers.map((instance) => (
					<IndexerGroup key={instance.id} instance={instance} term={term} />
				))}
		</>
	);
}
