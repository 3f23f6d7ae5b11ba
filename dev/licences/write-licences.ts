import { writeFileSync } from "node:fs";
import path from "node:path";
import { collectLicences } from "./collect-licences";

const OUTPUT_PATH = path.resolve(__dirname, "../../src/pages/licences/licences.json");

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, "\t")}\n`);
