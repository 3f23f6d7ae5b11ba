import { t } from "./index";

function interpolate(template: string, values: Record<string, unknown>) {
	return t("absent.key", { defaultValue: template, locale: "en-GB", ...values });
}

test("groups the digits of every number", () => {
	expect(interpolate("{{count}} of {{total}}", { count: 1100, total: 1100 })).toBe(
		"1,100 of 1,100",
	);
});

test("formats for the given locale", () => {
	expect(interpolate("{{count, number}}", { count: 1100, locale: "de-DE" })).toBe("1.100");
});

test.each(["year", "birthYear", "tmdbId", "port", "seasonNumber"])(
	"does not group {{%s}}",
	(name) => {
		expect(interpolate(`{{${name}}}`, { [name]: 2026 })).toBe("2026");
	},
);

test("leaves a string of digits unchanged", () => {
	expect(interpolate("{{title}}", { title: "1917" })).toBe("1917");
});
