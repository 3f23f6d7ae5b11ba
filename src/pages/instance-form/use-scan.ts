import { useEffect, useState } from "react";
import { type FoundService, scanHosts } from "~/api/connection/scan";
import type { ServiceType } from "~/models/instances/instance";
import { useRuntime } from "~/runtime/app-runtime";
import { usePermissionRetry } from "./use-permission-retry";

type ScanStatus = "running" | "finished" | "denied";

type Scan = { status: ScanStatus; percent: number; found: FoundService[] };

/** Scans `hosts` while the component is mounted and `isStopped` is false. */
export function useScan(hosts: string[], preferredType: ServiceType, isStopped: boolean): Scan {
	const { dependencies } = useRuntime();
	const [scan, setScan] = useState<Scan>({ status: "running", percent: 0, found: [] });
	const isDenied = scan.status === "denied";

	useEffect(() => {
		if (isStopped || isDenied) return;
		const controller = new AbortController();
		const { signal } = controller;
		const endScan = (status: ScanStatus) => {
			if (!signal.aborted) setScan((current) => ({ ...current, status }));
		};
		scanHosts(dependencies, {
			hosts,
			preferredType,
			signal,
			onFound: (service) =>
				setScan((current) => ({ ...current, found: [...current.found, service] })),
			onProgress: (percent) => setScan((current) => ({ ...current, percent })),
		}).then(
			() => endScan("finished"),
			() => endScan("denied"),
		);
		return () => controller.abort();
	}, [dependencies, hosts, preferredType, isStopped, isDenied]);

	usePermissionRetry(isDenied, () => setScan((current) => ({ ...current, status: "running" })));

	return isStopped ? { ...scan, status: "finished" } : scan;
}
