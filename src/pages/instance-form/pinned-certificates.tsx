import { useAtomValue } from "jotai";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { tryParseUrl } from "~/models/instances/base-url";
import { Button } from "~/primitives/button";
import { LockIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { trustCertificateWrite } from "~/queries/instances/certificate-writes";
import { useWrite } from "~/queries/use-write";
import {
	type CertificatePin,
	certificatePinsAtom,
	refusedFingerprintsAtom,
} from "~/state/certificate-pins";
import type { FormValues } from "./form-values";

function CertificateNotice({ origin, fingerprint }: CertificatePin) {
	const { t } = useTranslation();
	const refusedFingerprint = useAtomValue(refusedFingerprintsAtom)[origin];
	const { send: trustCertificate } = useWrite(trustCertificateWrite);
	const { host } = new URL(origin);
	if (refusedFingerprint)
		return (
			<Notice
				tone="warning"
				title={t("certificate.changed", { host })}
				message={t("certificate.changedMessage", { fingerprint: refusedFingerprint })}
			>
				<Button
					label={t("certificate.trust")}
					variant="secondary"
					isCompact
					onPress={() => trustCertificate({ origin, fingerprint: refusedFingerprint })}
				/>
			</Notice>
		);
	if (fingerprint === null) return null;
	return (
		<Notice
			tone="neutral"
			icon={LockIcon}
			title={t("certificate.pinned", { host })}
			message={t("certificate.fingerprint", { fingerprint })}
		/>
	);
}

/** The pinned certificate of each of the form's addresses, or the question about one that has changed. */
export function PinnedCertificates() {
	const { baseUrl, fallbackUrl, allowInsecure } = useWatch<FormValues>();
	const pins = useAtomValue(certificatePinsAtom);
	if (!allowInsecure) return null;
	const origins = [baseUrl, fallbackUrl].map((url) => tryParseUrl(url?.trim() ?? "")?.origin);
	return pins
		.filter(({ origin }) => origins.includes(origin))
		.map((pin) => <CertificateNotice key={pin.origin} {...pin} />);
}
