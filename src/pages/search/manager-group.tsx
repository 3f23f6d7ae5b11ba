import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { toFailure } from "~/api/http/service-error";
import { FixButton } from "~/components/instances/fix-button";
import { ServiceIcon } from "~/components/instances/service-icon";
import { SearchProgress } from "~/components/search-progress";
import { describeFailure } from "~/i18n/describe-failure";
import type { Instance } from "~/models/instances/instance";
import type { LookupTarget } from "~/models/library/lookup";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { repeatSkeleton } from "~/primitives/skeleton";
import { getLookupQuery } from "~/queries/library/search";
import { useIsVisible } from "~/queries/use-is-visible";
import { useRuntime } from "~/runtime/app-runtime";
import { useInstanceCheck } from "~/state/instance-checks";
import { GROUP_ICON_SIZE, ResultGroup } from "./result-group";
import { ResultRow, ResultRowSkeleton } from "./result-row";

/** After this time a lookup shows its progress and Cancel instead of skeletons. */
const SLOW_LOOKUP_DELAY_MS = 3_000;

type ManagerGroupProps = { instance: Instance; term: string; target: LookupTarget };

function PendingLookup({ onCancel }: { onCancel(): void }) {
	const [isSlow, setIsSlow] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setIsSlow(true), SLOW_LOOKUP_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
	if (isSlow) return <SearchProgress source="metadata" onCancel={onCancel} />;
	return repeatSkeleton(2, <ResultRowSkeleton />);
}

export function ManagerGroup({ instance, term, target }: ManagerGroupProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [isCancelled, setIsCancelled] = useState(false);
	const query = getLookupQuery(runtime, instance.id, term, target);
	const { data: results, error } = useQuery({
		...query,
		enabled: !isCancelled,
		subscribed: useIsVisible(),
	});
	const checkFailure = useInstanceCheck(instance.id).failure;
	const failure = error ? toFailure(error) : checkFailure;

	function cancelLookup(): void {
		setIsCancelled(true);
		runtime.queryClient.cancelQueries({ queryKey: query.queryKey });
	}

	function renderPlaceholder(): ReactNode {
		if (isCancelled) {
			const retryButton = (
				<Button
					label={t("search.searchAgain")}
					variant="secondary"
					isCompact
					onPress={() => setIsCancelled(false)}
				/>
			);
			return <Notice tone="neutral" title={t("search.cancelled")} trailing={retryButton} />;
		}
		if (!failure) return <PendingLookup onCancel={cancelLookup} />;
		return (
			<Notice
				tone="error"
				{...describeFailure(failure, instance.name)}
				trailing={<FixButton instanceId={instance.id} failure={failure} />}
			/>
		);
	}

	return (
		<ResultGroup
			title={target === "albums" ? t("search.albumsOf", { name: instance.name }) : instance.name}
			icon={<ServiceIcon type={instance.type} size={GROUP_ICON_SIZE} />}
			term={term}
			items={results}
			placeholder={renderPlaceholder()}
			renderItem={(result) => (
				<ResultRow key={result.externalId} result={result} instanceName={instance.name} />
			)}
		/>
	);
}
