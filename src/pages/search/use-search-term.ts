import { useEffect, useState } from "react";
import { normalizeTerm } from "~/models/library/search-term";

const DEBOUNCE_DELAY_MS = 300;

type SearchTerm = {
	text: string;
	/** The normalized and debounced text. */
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
		const timer = setTimeout(() => setTerm(typedTerm), DEBOUNCE_DELAY_MS);
		return () => clearTimeout(timer);
	}, [typedTerm]);

	function submitText(): string {
		setTerm(typedTerm);
		return typedTerm;
	}
	return { text, term, setText, submitText };
}
