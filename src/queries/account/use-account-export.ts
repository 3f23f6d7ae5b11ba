import { useMutation } from "@tanstack/react-query";
import { useRuntime } from "~/runtime/app-runtime";
import { exportAccount } from "./account";

/** The export only reads the account, so it is not a write. A failure shows a toast. */
export function useAccountExport(): { startExport(): void; isExporting: boolean } {
	const runtime = useRuntime();
	const { mutate, isPending } = useMutation({ mutationFn: () => exportAccount(runtime) });
	return { startExport: () => mutate(), isExporting: isPending };
}
