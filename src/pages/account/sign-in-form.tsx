import { useAtomValue } from "jotai";
import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsWide } from "~/primitives/use-is-wide";
import { isCodeValid, mailedCodeAtom } from "~/state/account";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInForm() {
	const isWide = useIsWide();
	const mailedCode = useAtomValue(mailedCodeAtom);
	const [email, setEmail] = useState(mailedCode?.email ?? "");
	const [isCodeSent, setIsCodeSent] = useState(() => isCodeValid(mailedCode));
	function showCodeStep(recipient: string): void {
		setEmail(recipient);
		setIsCodeSent(true);
	}
	return (
		<View style={styles.form(isWide)}>
			{isCodeSent ? (
				<CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
			) : (
				<EmailStep defaultEmail={email} onCodeSent={showCodeStep} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	form: (isWide: boolean) => ({
		flexGrow: 1,
		justifyContent: isWide ? "center" : "flex-start",
		gap: 16,
		width: "100%",
		maxWidth: 420,
		alignSelf: "center",
	}),
});
