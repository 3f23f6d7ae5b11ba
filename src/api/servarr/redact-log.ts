const REDACTED = "(removed)";

const SECRET_NAME =
	"[\\w.-]*(?:key|token|pass(?:word|wd|phrase)?|pwd|secret|auth|authorization|cookie|sid|signature)";

/** Each pattern's first group is the text that stays before the secret. */
const SECRET_PATTERNS = [
	// The login of a URL.
	/(:\/\/)[^\s/?#]+(?=@)/g,
	// An HTTP credential with its scheme.
	/(\b(?:Bearer|Basic) )[\w.~+/=-]{8,}/g,
	// A query parameter. Newznab names its key `r`, and its user `i`.
	new RegExp(`([?&;](?:${SECRET_NAME}|r|i|uid|user(?:name)?)=)[^\\s&"'\\]]+`, "gi"),
	// A JSON property.
	new RegExp(`("${SECRET_NAME}"\\s*:\\s*")(?:[^"\\\\]|\\\\.)+`, "gi"),
	// A header, or a name and its value in a sentence.
	/(\b(?:[\w-]*api[ _-]?key|passkey|password|token|cookie)\s*[:=]\s*)(?!\(removed\))[^\s,;&"'\]]+/gi,
	// A passkey as a path segment, or any other long token of letters and digits.
	/()\b(?=[a-z]*\d)(?=\d*[a-z])[a-z\d]{20,}\b/gi,
];

/**
 * Removes the credentials that a log message can hold. The service redacts the ones that it knows;
 * this also covers other trackers' parameters and older versions.
 */
export function redactLogText(text: string): string {
	return SECRET_PATTERNS.reduce(
		(result, pattern) => result.replace(pattern, `$1${REDACTED}`),
		text,
	);
}
