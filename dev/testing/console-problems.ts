import { format } from "node:util";

/** Fails each test of the current file during which the app writes an error or a warning to the console. */
export function failOnConsoleProblems(): void {
	const problems: string[] = [];
	beforeEach(() => {
		for (const method of ["error", "warn"] as const)
			jest
				.spyOn(console, method)
				.mockImplementation((...values) => problems.push(format(...values)));
	});
	afterEach(() => expect(problems.splice(0)).toEqual([]));
}
