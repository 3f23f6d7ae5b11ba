import { insertLineBreakPoints } from "./release-name";

test.each([
	["Night.Signal.S02E07.DDP5.1-LUMEN.mkv", "Night.|Signal.|S02E07.|DDP5.1-LUMEN.|mkv"],
	["README.txt", "README.txt"],
	["Mr. Tide and the U.S.S. Meridian", "Mr. Tide and the U.S.S. Meridian"],
])("the line break points of %s are %s", (name, expected) => {
	expect(insertLineBreakPoints(name).replaceAll("\u200B", "|")).toBe(expected);
});
