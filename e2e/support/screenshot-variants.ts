export type Variant = {
	name: string;
	viewport: { width: number; height: number };
	colorScheme: "dark" | "light";
	fontScale: number;
};

const PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 693 };
const TABLET = { width: 1180, height: 820 };
const PORTRAIT_TABLET = { width: 820, height: 1180 };

/**
 * The variants of each Playwright project. A script runs in its project's first variant, because the
 * width at which a sheet opens decides between a bottom sheet and a dialog.
 */
export const SCREENSHOT_VARIANTS = {
	"screenshots-phone": [
		{ name: "phone-dark", viewport: PHONE, colorScheme: "dark", fontScale: 1 },
		{ name: "phone-light", viewport: PHONE, colorScheme: "light", fontScale: 1 },
		{ name: "narrow-light", viewport: NARROW_PHONE, colorScheme: "light", fontScale: 1 },
		{ name: "large-text-dark", viewport: PHONE, colorScheme: "dark", fontScale: 2 },
	],
	"screenshots-tablet": [
		{ name: "tablet-dark", viewport: TABLET, colorScheme: "dark", fontScale: 1 },
		{ name: "portrait-light", viewport: PORTRAIT_TABLET, colorScheme: "light", fontScale: 1 },
	],
} as const satisfies Record<string, Variant[]>;

export type ScreenshotProject = keyof typeof SCREENSHOT_VARIANTS;
