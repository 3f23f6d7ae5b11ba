/** A 32-bit FNV-1a hash with a final mix, so that similar keys give unrelated values. */
function hashKey(key: string): number {
	let hash = 0x811c9dc5;
	for (let index = 0; index < key.length; index++)
		hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
	hash = Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d);
	return (hash ^ (hash >>> 13)) >>> 0;
}

/** An integer from `min` to `max` inclusive that depends only on `key`. */
export function pickInteger(key: string, min: number, max: number): number {
	return min + (hashKey(key) % (max - min + 1));
}

export function pickItem<Item>(key: string, items: readonly Item[]): Item {
	return items[hashKey(key) % items.length] as Item;
}
