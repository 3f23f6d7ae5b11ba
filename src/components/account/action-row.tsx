import { Row, type RowProps } from "~/primitives/row";
import { Spinner } from "~/primitives/spinner";

type ActionRowProps = Omit<RowProps, "trailing" | "disabled"> & { isBusy: boolean };

/** A row that runs a request instead of opening a screen. */
export function ActionRow({ isBusy, ...row }: ActionRowProps) {
	return (
		<Row {...row} aria-label={row.title} disabled={isBusy} trailing={isBusy ? <Spinner /> : null} />
	);
}
