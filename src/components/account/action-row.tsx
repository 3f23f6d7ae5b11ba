import { Row, type RowProps } from "~/primitives/row";
import { Spinner } from "~/primitives/spinner";

type ActionRowProps = Omit<RowProps, "trailing"> & { isBusy: boolean };

/** A row that runs a request instead of opening a screen. */
export function ActionRow({ isBusy, disabled, ...row }: ActionRowProps) {
	return (
		<Row
			{...row}
			aria-label={row.title}
			disabled={isBusy || disabled}
			trailing={isBusy ? <Spinner /> : null}
		/>
	);
}
