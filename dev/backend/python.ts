import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

export const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
/** Where Poetry creates the environment, unless another one is active. */
const IN_PROJECT_PYTHON = path.join(SERVER_DIRECTORY, ".venv/bin/python");

const runFile = promisify(execFile);

export type Environment = Record<string, string>;

/**
 * Returns the variables of a Python process. It may cache bytecode even where the shell sets
 * PYTHONDONTWRITEBYTECODE, because compiling the server's packages more than doubles each start.
 */
export function createProcessEnvironment(environment: Environment): NodeJS.ProcessEnv {
	return { ...process.env, PYTHONDONTWRITEBYTECODE: "", ...environment };
}

function hasServerPackages(python: string): boolean {
	return existsSync(path.join(path.dirname(python), "cuestack"));
}

/** Returns the interpreter of the server's virtual environment. */
export async function findPython(): Promise<string> {
	if (hasServerPackages(IN_PROJECT_PYTHON)) return IN_PROJECT_PYTHON;
	const { stdout } = await runFile("poetry", ["-C", SERVER_DIRECTORY, "env", "info", "-e"]).catch(
		(error: NodeJS.ErrnoException) => {
			if (error.code === "ENOENT") throw new Error("Poetry is not installed or not on PATH.");
			return { stdout: "" };
		},
	);
	const python = stdout.trim();
	if (!hasServerPackages(python))
		throw new Error("The server's packages are missing. Run: poetry -C server install");
	return python;
}

/** Resolves with the standard output, or rejects with the standard error as the message. */
export async function runPython(
	python: string,
	args: string[],
	environment: Environment,
): Promise<string> {
	const options = { cwd: SERVER_DIRECTORY, env: createProcessEnvironment(environment) };
	const { stdout } = await runFile(python, args, options).catch((error: { stderr: string }) => {
		throw new Error(error.stderr.trim(), { cause: error });
	});
	return stdout;
}
