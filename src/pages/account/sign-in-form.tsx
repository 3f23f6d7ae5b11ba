import { useState } from "react";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

export function SignInForm() {
	const [email, setEmail] = useState("");
	const [isCodeSent, setIsCodeSent] = useState(false);
	if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
	return (
		<EmailStep
			defaultEmail={email}
			onCodeSent={(recipient) => {
				setEmail(recipient);
				setIsCodeSent(true);
			}}
		/>
	);
}
