import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "~/primitives/button";
import { FilterIcon, LibraryIcon, SuccessIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import type { LibraryView } from "./use-library-view";

type EmptyLibraryProps = {
	view: LibraryView;
	text: string;
	/** The number of titles before filtering. */
	totalCount: number;
	canAdd: boolean;
	onClearFilters(): void;
};

export function EmptyLibrary({
	view,
	text,
	totalCount,
	canAdd,
	onClearFilters,
}: EmptyLibraryProps) {
	const { t } = useTranslation();
	const term = text.trim();
	if (totalCount === 0) {
		return (
			<MessagePanel
				icon={LibraryIcon}
				title={t(`library.empty.${view.segment}`)}
				message={t("library.empty.message")}
			>
				<Button
					label={t("library.add")}
					disabled={!canAdd}
					onPress={() => router.push("/search")}
				/>
			</MessagePanel>
		);
	}
	const isNothingMissing = term === "" && view.filter.status === "missing";
	return (
		<MessagePanel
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
		</MessagePanel>
	);
}
