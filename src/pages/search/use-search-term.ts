import { useEffect, useState } from "react";
import { normalizeTerm } from "~/models/search-term";

const TYPING_PAUSE_MS = 300;

type SearchTerm = {
	text: string;
	/** The normalized text, once typing has paused. */
	term: string;
	setText(text: string): void;
	/** Applies the text without waiting, and returns the term. */
	submitText(): string;
};

export function useSearchTerm(initialText: string): SearchTerm {
	const [text, setText] = useState(initialText);
	const typedTerm = normalizeTerm(text);
	const [term, setTerm] = useState(typedTerm);
	useEffect(() => {
		const timer = setTimeout(() => setTerm(typedTerm), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [typedTerm]);

	function submitText(): string {
		setTerm(typedTerm);
		return typedTerm;
	}
	return { text, term, setText, submitText };
}
