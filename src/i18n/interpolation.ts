import type { FormatterModule } from "i18next";
import { formatNumber } from "./format-number";

/** A placeholder such as `{{year}}` or `{{tmdbId}}` holds an identifier, whose digits are not grouped. */
const IDENTIFIER_NAME_PATTERN = /^(id|year|port|number|code)$|(Id|Year|Port|Number|Code)$/;

/** Formats every interpolated number for the `locale` option of `t`, which defaults to the device's locale. */
export const numberInterpolation: FormatterModule = {
	type: "formatter",
	init: () => undefined,
	add: () => undefined,
	addCached: () => undefined,
	format(value, _format, _language, options) {
		const isQuantity =
			typeof value === "number" && !IDENTIFIER_NAME_PATTERN.test(options?.interpolationkey);
		return isQuantity ? formatNumber(value, options?.locale) : value;
	},
};
