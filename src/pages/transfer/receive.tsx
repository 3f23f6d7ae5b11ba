import { useIncomingTransfer } from "~/queries/instances/use-transfer";
import { CodeStep } from "./code-step";
import { PreviewStep } from "./preview-step";
import { ScanStep } from "./scan-step";

/** Nothing on the device changes before the user confirms the preview. */
export function ReceiveTransferPage() {
	const { reading, decryption } = useIncomingTransfer();
	const text = reading.data;
	if (!text || "rejection" in text)
		return <ScanStep rejection={text?.rejection} onText={reading.mutate} />;

	const { sealedData } = text;
	const result = decryption.data;
	if (result && "content" in result) return <PreviewStep content={result.content} />;
	return (
		<CodeStep
			rejection={result?.rejection}
			isBusy={decryption.isPending}
			onCode={(code) => decryption.mutate({ sealedData, code })}
			onRestart={() => {
				reading.reset();
				decryption.reset();
			}}
		/>
	);
}
