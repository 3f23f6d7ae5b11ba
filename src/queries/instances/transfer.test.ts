import fc from "fast-check";
import {
	CODE_LENGTH,
	formatTransferCode,
	parseTransferCode,
} from "~/models/instances/transfer-code";
import {
	addScannedPart,
	joinParts,
	type ScannedParts,
	splitIntoParts,
} from "~/models/instances/transfer-text";
import { removeInstanceSecrets } from "~/state/instance-secrets";
import { setUpInstance } from "../../../dev/testing/instance-setup";
import { NODE_CIPHER } from "../../../dev/testing/node-cipher";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createTransfer, decryptTransfer, readSealedData } from "./transfer";

const fakes = setUpFakeStack();

const SECRETS = {
	basicAuth: { username: "sam", password: " pä$$ 🔑 " },
	headers: [{ name: "X-Token", value: "token" }],
};

async function setUpTransfer() {
	const setup = await setUpInstance(fakes.stack, "sonarr", { secrets: SECRETS });
	return { ...setup, ...(await createTransfer(setup.runtime)) };
}

async function openTransfer(text: string, code: string) {
	const result = await readSealedData(NODE_CIPHER, text);
	return "rejection" in result ? result : decryptTransfer(NODE_CIPHER, result.sealedData, code);
}

function scanParts(parts: string[]): ScannedParts | null {
	return parts.reduce<ScannedParts | null>(addScannedPart, null);
}

test("carries the settings and the secrets unchanged", async () => {
	const { text, code, settings, secrets } = await setUpTransfer();
	expect(await openTransfer(text, code)).toHaveProperty("content.instances", [
		{ settings, secrets, enabled: true },
	]);
});

test("has a new code each time", async () => {
	const { runtime, code } = await setUpTransfer();
	expect((await createTransfer(runtime)).code).not.toBe(code);
});

test("sends no request", async () => {
	const { runtime, virtualNetwork } = await setUpTransfer();
	virtualNetwork.requests.length = 0;
	await createTransfer(runtime);
	expect(virtualNetwork.requests).toEqual([]);
});

test("names an instance whose secrets are unavailable", async () => {
	const { runtime, instance } = await setUpTransfer();
	await removeInstanceSecrets(runtime.dependencies.secretStore, instance.id);
	expect((await createTransfer(runtime)).incompleteNames).toEqual(["Main"]);
});

test("rejects a wrong code", async () => {
	const { text } = await setUpTransfer();
	expect(await openTransfer(text, "0".repeat(CODE_LENGTH))).toEqual({ rejection: "wrong_code" });
});

test("reads text that a mail program has wrapped and quoted", async () => {
	const { text, code } = await setUpTransfer();
	const mail = `Here it is:\r\n> ${text.replace(/.{70}/g, "$&\r\n> ")}\r\nSent from my phone`;
	expect(await openTransfer(mail, code)).toHaveProperty("content");
});

test("reports text that lacks any one character of its body as damaged", async () => {
	const { text, code } = await setUpTransfer();
	const bodyIndex = fc.integer({ min: "CUESTACK:1:".length, max: text.length - 2 });
	await fc.assert(
		fc.asyncProperty(bodyIndex, async (index) => {
			expect(await openTransfer(text.slice(0, index) + text.slice(index + 1), code)).toEqual({
				rejection: "damaged",
			});
		}),
		{ seed: 1 },
	);
});

test.each([
	["http://nas.local:8989", "not_a_transfer"],
	["CUESTACK:1:", "damaged"],
	["CUESTACK:1:A", "damaged"],
	["CUESTACK:2:AAAA.", "newer_version"],
])("rejects %s as %s", async (text, rejection) => {
	expect(await readSealedData(NODE_CIPHER, text)).toEqual({ rejection });
});

describe("the code", () => {
	const CODE = "7K2M9QXD4HBTR8WN01FA";

	test.each([formatTransferCode(CODE), " 7k2m 9qxd 4hbt r8wn olfa\n", "7K2M–9QXD–4HBT–R8WN–OIFA"])(
		"is read from %j",
		(input) => {
			expect(parseTransferCode(input)).toBe(CODE);
		},
	);

	test.each([CODE.slice(1), `${CODE}A`, CODE.replace("7", "U")])("is not read from %s", (input) => {
		expect(parseTransferCode(input)).toBeNull();
	});
});

describe("QR code parts", () => {
	const TEXT = `CUESTACK:1:${"Ab+/9".repeat(300)}.`;

	test("join in any order, with repeats and other QR codes between them", () => {
		const parts = splitIntoParts(TEXT).reverse();
		expect(joinParts(scanParts([...parts.slice(1), "https://example.com", ...parts]))).toBe(TEXT);
	});

	test("do not join while one is missing", () => {
		expect(joinParts(scanParts(splitIntoParts(TEXT).slice(1)))).toBeNull();
	});

	test("of another transfer replace those that were scanned", () => {
		const otherText = TEXT.replaceAll("A", "C");
		expect(
			joinParts(scanParts([...splitIntoParts(TEXT).slice(1), ...splitIntoParts(otherText)])),
		).toBe(otherText);
	});
});
