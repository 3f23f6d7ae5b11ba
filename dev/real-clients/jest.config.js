const { projects } = require("../../jest.config");

const nodeProject = projects.find(({ displayName }) => displayName === "node");

module.exports = {
	...nodeProject,
	displayName: "real-clients",
	rootDir: "../..",
	roots: ["<rootDir>/dev/real-clients"],
	testMatch: ["**/*.contract.ts"],
	testTimeout: 120_000,
	// The suites spend their time waiting for their daemons, so all run at once.
	maxWorkers: 15,
};
