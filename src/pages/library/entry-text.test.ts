import { formatDate } from "~/i18n/format-date";
import { createTitle } from "../../../dev/testing/create-title";
import { describeSortValue } from "./entry-text";

test("shows the latest addition of a shared title, by which it is sorted", () => {
	const main = createTitle({ addedAt: "2020-01-01T12:00:00Z" });
	const uhd = createTitle({ instanceId: "uhd", addedAt: "2026-04-01T12:00:00Z" });
	expect(describeSortValue("added", main, [main, uhd])).toBe(formatDate(uhd.addedAt));
});
