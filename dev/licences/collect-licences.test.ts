import licences from "~/pages/licences/licences.json";
import { dependencies, devDependencies } from "../../package.json";
import { collectLicences } from "./collect-licences";

const packageNames = licences.packages.map(({ name }) => name);

test("licences.json is what `npm run generate:licences` writes", () => {
	expect(licences).toEqual(collectLicences());
});

test("lists every direct production dependency", () => {
	expect(packageNames).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});

test("omits a package that only development uses", () => {
	expect(devDependencies).toHaveProperty(["@biomejs/biome"]);
	expect(packageNames).not.toContain("@biomejs/biome");
});

test("keeps a package's copyright line and licence text", () => {
	const react = licences.packages.find(({ name }) => name === "react");

	expect(react?.copyright).toContain("Meta Platforms");
	expect(licences.texts[Number(react?.textIndex)]).toContain("Permission is hereby granted");
});
