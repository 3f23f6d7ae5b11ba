/** A BCP 47 language tag. Undefined selects the device's locale. */
export type Locale = string | undefined;

/** Creating an `Intl.NumberFormat` is slow, so the returned function keeps one per locale. */
export function createNumberFormatter(
	options: Intl.NumberFormatOptions,
): (value: number, locale?: Locale) => string {
	const formatsByLocale = new Map<Locale, Intl.NumberFormat>();
	return (value, locale) => {
		const format = formatsByLocale.get(locale) ?? new Intl.NumberFormat(locale, options);
		formatsByLocale.set(locale, format);
		return format.format(value);
	};
}

export const formatNumber = createNumberFormatter({});

export const formatTenths = createNumberFormatter({
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
});
