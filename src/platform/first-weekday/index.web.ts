const MONDAY = 1;

/** `firstDay` is 1 for Monday to 7 for Sunday. Some browsers lack the method. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization reports no first weekday in a browser. */
export function getFirstWeekday(): number {
	const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
	return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
