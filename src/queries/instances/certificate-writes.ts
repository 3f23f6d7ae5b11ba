import { t } from "~/i18n";
import { createWrite } from "~/queries/create-write";
import { type CertificatePin, pinCertificateAtom } from "~/state/certificate-pins";
import { checkAllInstances } from "./status-check";

export const trustCertificateWrite = createWrite<CertificatePin>({
	name: "instances.trustCertificate",
	getSteps: (runtime, pin) => [
		{
			instanceId: null,
			itemKeys: [`certificate/${pin.origin}`],
			async send() {
				runtime.store.set(pinCertificateAtom, pin);
				checkAllInstances(runtime);
			},
		},
	],
	describeSuccess: () => ({ title: t("certificate.trusted") }),
});
