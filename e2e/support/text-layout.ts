import type { Page } from "@playwright/test";

/** Has the effect of the browser's font size setting. */
export function setFontScale(page: Page, fontScale: number): Promise<void> {
	return page.evaluate((scale) => {
		document.documentElement.style.fontSize = `${scale * 100}%`;
		window.dispatchEvent(new Event("resize"));
	}, fontScale);
}

/**
 * The words of the visible screen that wrap onto a second line. Release names, paths and addresses
 * are not checked, because they can be longer than any line.
 */
export function listBrokenWords(page: Page): Promise<string[]> {
	return page.evaluate(() => {
		const WORD_PATTERN = /(?<=^|\s)\p{L}{2,16}(?=[.,:;?!]?(\s|$))/gu;
		const brokenWords = new Set<string>();
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		const range = document.createRange();
		for (let node = walker.nextNode(); node; node = walker.nextNode()) {
			const element = node.parentElement;
			if (!element?.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
			for (const { 0: word, index } of (node.textContent ?? "").matchAll(WORD_PATTERN)) {
				range.setStart(node, index);
				range.setEnd(node, index + word.length);
				const lineTops = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
				if (lineTops.size > 1) brokenWords.add(word);
			}
		}
		return [...brokenWords];
	});
}
