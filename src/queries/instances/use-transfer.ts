import { type UseQueryResult, useMutation, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useRuntime } from "~/runtime/app-runtime";
import { createTransfer, decryptTransfer, readSealedData, type Transfer } from "./transfer";

/** A transfer with a new code. The cache drops both when the screen closes. */
export function useOutgoingTransfer(): UseQueryResult<Transfer> {
	const runtime = useRuntime();
	return useQuery({
		queryKey: ["outgoingTransfer", useId()],
		queryFn: () => createTransfer(runtime),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
	});
}

/** The two steps of reading a transfer: its text, then its code. */
export function useIncomingTransfer() {
	const { cipher } = useRuntime().dependencies;
	const reading = useMutation({
		mutationFn: (text: string) => readSealedData(cipher, text),
		gcTime: 0,
	});
	const decryption = useMutation({
		mutationFn: ({ sealedData, code }: { sealedData: Uint8Array; code: string }) =>
			decryptTransfer(cipher, sealedData, code),
		gcTime: 0,
	});
	return { reading, decryption };
}
