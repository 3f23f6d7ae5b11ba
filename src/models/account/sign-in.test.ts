import { EMAIL_FORM_SCHEMA, extractCode } from "./sign-in";

test.each([
	" Sam@Example.com ",
	"sam@example.com\n",
	"\u200bsam@example.com\u202c",
	"mailto:sam@example.com",
	"Sam Example <sam@example.com>",
])("reads the address %j as sam@example.com", (email) => {
	expect(EMAIL_FORM_SCHEMA.validateSync({ email })).toEqual({ email: "sam@example.com" });
});

test.each([
	"",
	"sam",
	"sam@",
	"sam@example.com, kim@example.com",
	`${"a".repeat(320)}@example.com`,
])("refuses the address %j", (email) => {
	expect(EMAIL_FORM_SCHEMA.isValidSync({ email })).toBe(false);
});

test.each(["123 456", "123-456", " 123456\n", "123456 is your code. It expires in 10 minutes."])(
	"reads the code %j as 123456",
	(text) => {
		expect(extractCode(text)).toBe("123456");
	},
);

test("keeps the digits of an Arabic keypad", () => {
	expect(extractCode("١٢٣ ٤٥٦")).toBe("١٢٣٤٥٦");
});
