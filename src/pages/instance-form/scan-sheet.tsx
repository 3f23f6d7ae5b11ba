import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { parseHostname } from "~/models/instances/base-url";
import { Button } from "~/primitives/button";
import { ScanIcon } from "~/primitives/icons";
import { Sheet } from "~/primitives/sheet/sheet";
import { Skeleton } from "~/primitives/skeleton";
import { TextField } from "~/primitives/text-field";
import { useRuntime } from "~/runtime/app-runtime";
import { ScanResults, type ScanSheetProps } from "./scan-results";

/** Where no subnet is known, the user names the one host to scan. */
function SingleHostScan(props: ScanSheetProps) {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const [error, setError] = useState<string>();
	const [request, setRequest] = useState<{ id: number; hosts: string[] }>();
	function startScan(): void {
		const hostname = parseHostname(text);
		setError(hostname ? undefined : t("instances.scan.host.error"));
		if (!hostname) return;
		// The keyboard would cover the results.
		Keyboard.dismiss();
		setRequest({ id: (request?.id ?? 0) + 1, hosts: [hostname] });
	}
	return (
		<>
			<TextField
				label={t("instances.scan.host.label")}
				hint={t("instances.scan.host.hint")}
				placeholder={t("instances.form.example", { value: "192.168.1.10" })}
				inputMode="url"
				returnKeyType="go"
				value={text}
				error={error}
				onChangeText={setText}
				onSubmitEditing={startScan}
			/>
			<Button label={t("instances.scan.start")} icon={ScanIcon} onPress={startScan} />
			{request && <ScanResults key={request.id} hosts={request.hosts} {...props} />}
		</>
	);
}

export function ScanSheet(props: ScanSheetProps) {
	const { t } = useTranslation();
	const { network } = useRuntime().dependencies;
	const { data: hosts, isPending } = useQuery({
		queryKey: ["subnetHosts"],
		queryFn: () => network.listSubnetHosts(),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
	});
	function renderContent() {
		if (isPending) return <Skeleton height={96} />;
		return hosts?.length ? <ScanResults hosts={hosts} {...props} /> : <SingleHostScan {...props} />;
	}
	return (
		<Sheet title={t("instances.scan.title")} subtitle={t("instances.scan.subtitle")}>
			{renderContent()}
		</Sheet>
	);
}
