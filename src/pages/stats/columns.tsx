import { Children, type ReactNode } from "react";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { Grid } from "~/primitives/grid";

/** Separates one section's link from the heading of the section beside it. */
const COLUMN_GAP = 24;

/** Puts two children on each line of a wide screen. A single child takes the full width. */
export function Columns({ children }: { children: ReactNode }) {
	const hasTwoColumns = useFitsTwoColumns() && Children.toArray(children).length > 1;
	return (
		<Grid columnCount={hasTwoColumns ? 2 : 1} columnGap={COLUMN_GAP}>
			{children}
		</Grid>
	);
}
