import type { StoreName } from "~/platform/billing/types";

export const STORE_LINKS: Record<StoreName, { subscriptionsUrl: string; termsUrl: string }> = {
	apple: {
		subscriptionsUrl: "https://apps.apple.com/account/subscriptions",
		termsUrl: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
	},
	google: {
		subscriptionsUrl: "https://play.google.com/store/account/subscriptions",
		termsUrl: "https://play.google.com/about/play-terms/",
	},
};
