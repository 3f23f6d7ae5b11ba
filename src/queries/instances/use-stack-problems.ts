import { useAtom } from "jotai";
import { useEffect } from "react";
import { getProblemSignature, type StackProblem } from "~/models/instances/stack-problem";
import { isAnyInstancePending } from "~/queries/use-instance-queries";
import { dismissedProblemsAtom } from "~/state/dismissed-problems";
import { type StackOverview, useStackOverview } from "./overview";

type StackProblems = StackOverview & {
	/** These are not in `problems`. */
	dismissedProblems: StackProblem[];
	dismissProblem(problem: StackProblem): void;
	restoreProblems(): void;
};

/** The stack's problems. A dismissed one returns when it changes, or when it ends and occurs again. */
export function useStackProblems(): StackProblems {
	const overview = useStackOverview();
	const [signatures, setSignatures] = useAtom(dismissedProblemsAtom);
	const { problems, problemStates } = overview;
	const isDismissed = (problem: StackProblem) => signatures.includes(getProblemSignature(problem));
	const dismissedProblems = problems.filter(isDismissed);

	// A problem that is absent because its instance was not read has not ended.
	const isComplete =
		!isAnyInstancePending(problemStates) && problemStates.every(({ failure }) => !failure);
	const hasEndedProblem = isComplete && dismissedProblems.length < signatures.length;
	useEffect(() => {
		if (hasEndedProblem) setSignatures(dismissedProblems.map(getProblemSignature));
	}, [hasEndedProblem, dismissedProblems, setSignatures]);

	return {
		...overview,
		problems: problems.filter((problem) => !isDismissed(problem)),
		dismissedProblems,
		dismissProblem: (problem) =>
			setSignatures((others) => [...new Set([...others, getProblemSignature(problem)])]),
		restoreProblems: () => setSignatures([]),
	};
}
