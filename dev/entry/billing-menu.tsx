import { ClockIcon, CloseIcon, ErrorIcon, SuccessIcon } from "~/primitives/icons";
import { MenuSheet } from "~/primitives/sheet/menu-sheet";
import { callBackend } from "~/queries/account/backend";
import { createBillingService } from "~/queries/account/billing";
import { useRuntime } from "~/runtime/app-runtime";

const OUTCOMES = [
	{ outcome: "purchased", label: "Purchases succeed", icon: SuccessIcon },
	{ outcome: "cancelled", label: "Purchases are cancelled", icon: CloseIcon },
	{ outcome: "purchase_failed", label: "Purchases fail", icon: ErrorIcon },
] as const;

export function BillingMenu() {
	const runtime = useRuntime();
	const { billing } = globalThis.cuestackDevice;
	async function lapseSubscription(): Promise<void> {
		await billing.lapseSubscription();
		// Google Play sends the server no notification, so the account is refreshed explicitly.
		await callBackend(runtime, (api) => api.POST("/billing/refresh"));
		await createBillingService(runtime).getStatus();
	}
	return (
		<MenuSheet
			title="Fake store"
			actions={[
				...OUTCOMES.map(({ outcome, label, icon }) => ({
					label,
					icon,
					description: outcome === billing.purchaseOutcome ? "Selected" : undefined,
					onPress: () => Object.assign(billing, { purchaseOutcome: outcome }),
				})),
				{ label: "Let the subscription lapse", icon: ClockIcon, onPress: lapseSubscription },
			]}
		/>
	);
}
