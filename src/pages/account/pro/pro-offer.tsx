import { useMutation, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { hasBillingCode, type StoreProduct } from "~/platform/billing/types";
import { Button } from "~/primitives/button";
import { Divider } from "~/primitives/divider";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { showToast } from "~/primitives/toast";
import { createBillingService, getProductQuery } from "~/queries/account/billing";
import { useRuntime } from "~/runtime/app-runtime";
import { BillingNotice } from "./billing-notice";
import { ProCard } from "./pro-card";
import { ProTerms } from "./pro-terms";

const PERIOD_UNITS = ["D", "W", "M", "Y"] as const;

function Price({ product }: { product: StoreProduct | undefined }) {
	const { t } = useTranslation();
	if (!product) return <SkeletonLine variant="display" width={160} />;
	const { displayPrice, period } = product;
	const unit = PERIOD_UNITS.find((letter) => period.endsWith(letter));
	return (
		<Text color="secondary" variant="lead" style={styles.price}>
			<Text variant="display">{displayPrice}</Text>{" "}
			{unit && t(`pro.period.${unit}`, { count: Number(period.slice(1, -1)) })}
		</Text>
	);
}

export function ProOffer() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const product = useQuery({ ...getProductQuery(runtime), subscribed: useIsFocused() });
	// Once the store has taken the payment, Subscribe is not offered again.
	const [isUnconfirmed, setIsUnconfirmed] = useState(false);
	const billing = useMutation({
		mutationFn: (action: "purchase" | "restore") => createBillingService(runtime)[action](),
		meta: { showsOwnError: true },
		onError: (error) => {
			if (hasBillingCode(error, "verification_deferred")) setIsUnconfirmed(true);
		},
		onSuccess: ({ isPro }, action) => {
			setIsUnconfirmed(false);
			if (!isPro) {
				const message = t("pro.result.nothingToRestoreMessage");
				showToast({ tone: "neutral", title: t("pro.result.nothingToRestore"), message });
				return;
			}
			const title = t(action === "purchase" ? "pro.result.subscribed" : "pro.result.restored");
			showToast({ title, message: t("pro.result.subscribedMessage") });
		},
	});
	const runningAction = billing.isPending ? billing.variables : null;
	const hasStore = !hasBillingCode(product.error, "store_absent");
	return (
		<ProCard>
			<Divider />
			{product.error ? (
				<BillingNotice
					error={product.error}
					isRetrying={product.isFetching}
					onRetry={product.refetch}
				/>
			) : (
				<Price product={product.data} />
			)}
			{billing.error && !product.error && <BillingNotice error={billing.error} />}
			{isUnconfirmed && (
				<Button
					label={t("pro.confirmPurchase")}
					isBusy={runningAction === "restore"}
					onPress={() => billing.mutate("restore")}
				/>
			)}
			{hasStore && !isUnconfirmed && (
				<View style={styles.buttons}>
					<Button
						label={t("pro.subscribe")}
						disabled={!product.isSuccess || runningAction === "restore"}
						isBusy={runningAction === "purchase"}
						onPress={() => billing.mutate("purchase")}
					/>
					<Button
						label={t("pro.restore")}
						variant="plain"
						isCompact
						disabled={runningAction === "purchase"}
						isBusy={runningAction === "restore"}
						onPress={() => billing.mutate("restore")}
					/>
				</View>
			)}
			{hasStore && <ProTerms />}
		</ProCard>
	);
}

const styles = StyleSheet.create({
	price: { lineHeight: 39 },
	buttons: { gap: 4 },
});
