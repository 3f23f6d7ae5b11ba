import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BillingError, hasBillingCode, type StoreProduct } from "~/platform/billing/types";
import { Button } from "~/primitives/button";
import { Divider } from "~/primitives/divider";
import { toScalableSize } from "~/primitives/font-scale";
import { SkeletonLine } from "~/primitives/skeleton";
import { MAX_FONT_SCALE, TEXT_VARIANTS, Text } from "~/primitives/text";
import { subscribeWrite } from "~/queries/account/account-writes";
import { getProductQuery } from "~/queries/account/billing";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { unfinishedPurchaseAtom } from "~/state/account";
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
	const billing = useWrite(subscribeWrite);
	const unfinishedPurchase = useAtomValue(unfinishedPurchaseAtom);
	// Once the store has taken the payment, Subscribe is not offered again.
	const isUnconfirmed = unfinishedPurchase === "verification_deferred";
	const billingError =
		billing.error ?? (unfinishedPurchase && new BillingError(unfinishedPurchase));
	const runningAction = billing.isPending ? billing.input : null;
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
			{billingError !== null && !product.error && <BillingNotice error={billingError} />}
			{isUnconfirmed && (
				<Button
					label={t("pro.confirmPurchase")}
					isBusy={runningAction === "restore"}
					onPress={() => billing.send("restore")}
				/>
			)}
			{hasStore && !isUnconfirmed && (
				<View style={styles.buttons}>
					<Button
						label={t("pro.subscribe")}
						disabled={!product.isSuccess || runningAction === "restore"}
						isBusy={runningAction === "purchase"}
						onPress={() => billing.send("purchase")}
					/>
					<Button
						label={t("pro.restore")}
						variant="plain"
						isCompact
						disabled={runningAction === "purchase"}
						isBusy={runningAction === "restore"}
						onPress={() => billing.send("restore")}
					/>
				</View>
			)}
			{hasStore && <ProTerms />}
		</ProCard>
	);
}

const styles = StyleSheet.create({
	price: { lineHeight: toScalableSize(TEXT_VARIANTS.display.lineHeight, MAX_FONT_SCALE) },
	buttons: { gap: 4 },
});
