import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "~/components/empty-state";
import { Button } from "~/primitives/button";
import { FilterIcon, LibraryIcon, SuccessIcon } from "~/primitives/icons";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import type { LibraryView } from "./use-library-view";

type EmptyLibraryProps = {
	view: LibraryView;
	/** The reads of the instances that the filter admits. */
	states: InstanceLoadState[];
	text: string;
	/** The number of titles before filtering. */
	totalCount: number;
	canAdd: boolean;
	onClearFilters(): void;
};

export function EmptyLibrary({
	view,
	states,
	text,
	totalCount,
	canAdd,
	onClearFilters,
}: EmptyLibraryProps) {
	const { t } = useTranslation();
	const term = text.trim();
	if (totalCount === 0) {
		return (
			<EmptyState
				states={states}
				icon={LibraryIcon}
				title={t(`library.empty.${view.segment}`)}
				message={t("library.empty.message")}
			>
				<Button
					label={t("library.add")}
					disabled={!canAdd}
					onPress={() => router.push("/search")}
				/>
			</EmptyState>
		);
	}
	const { status, profile, tag, genre, titleStatus } = view.filter;
	const isNarrowed =
		term !== "" || [profile, tag, genre, titleStatus].some((value) => value !== null);
	const isNothingMissing = status === "missing" && !isNarrowed;
	return (
		<EmptyState
			states={states}
			isAtTop={term !== ""}
			icon={isNothingMissing ? SuccessIcon : FilterIcon}
			iconColor={isNothingMissing ? "success" : undefined}
			title={t(isNothingMissing ? "library.empty.nothingMissing" : "library.empty.noMatch")}
			message={t(
				isNothingMissing ? "library.empty.nothingMissingMessage" : "library.empty.noMatchMessage",
			)}
		>
			{term !== "" && canAdd && (
				<Button
					label={t("library.empty.searchServices")}
					onPress={() => router.push({ pathname: "/search", params: { term } })}
				/>
			)}
			<Button label={t("library.empty.showAll")} variant="secondary" onPress={onClearFilters} />
		</EmptyState>
	);
}
