import pLimit from "p-limit";
import { useEffect, useRef, useState } from "react";
import { toFailure } from "~/api/http/service-error";
import { describeFailure } from "~/i18n/describe-failure";
import {
	getIndexerKey,
	type Indexer,
	type IndexerTest,
	type IndexerTestResult,
} from "~/models/indexer";
import { invalidateIndexers, testIndexer } from "~/queries/indexers";
import { useRuntime } from "~/queries/runtime";

/** Prowlarr's own "test all" is sequential and reports nothing until the end, so each is tested singly. */
const MAX_CONCURRENT_TESTS = 3;

export type IndexerTests = {
	/** By `getIndexerKey`. */
	tests: Record<string, IndexerTest | undefined>;
	/** The keys of the latest "Test all". */
	batchKeys: string[];
	startTest(indexer: Indexer): void;
	startBatch(indexers: Indexer[]): void;
	cancelTests(): void;
};

function describeError(error: unknown): IndexerTestResult {
	return { passed: false, message: describeFailure(toFailure(error)).message };
}

/** Prowlarr stores no test results, so they last while the screen is open. */
export function useIndexerTests(): IndexerTests {
	const runtime = useRuntime();
	const [tests, setTests] = useState<IndexerTests["tests"]>({});
	const [batchKeys, setBatchKeys] = useState<string[]>([]);
	const [limitTests] = useState(() => pLimit(MAX_CONCURRENT_TESTS));
	const controllers = useRef(new Set<AbortController>());

	useEffect(() => {
		const activeControllers = controllers.current;
		return () => {
			for (const controller of activeControllers) controller.abort();
		};
	}, []);

	async function runTest(indexer: Indexer): Promise<void> {
		const setTest = (test: IndexerTest | undefined) =>
			setTests((current) => ({ ...current, [getIndexerKey(indexer)]: test }));
		const controller = new AbortController();
		controllers.current.add(controller);
		setTest("queued");
		const result = await limitTests(() => {
			setTest("testing");
			return testIndexer(runtime, indexer, controller.signal).catch(describeError);
		});
		controllers.current.delete(controller);
		setTest(controller.signal.aborted ? undefined : result);
	}

	async function runTests(indexers: Indexer[]): Promise<void> {
		await Promise.all(indexers.map(runTest));
		for (const instanceId of new Set(indexers.map((indexer) => indexer.instanceId)))
			invalidateIndexers(runtime, instanceId);
	}

	return {
		tests,
		batchKeys,
		startTest: (indexer) => runTests([indexer]),
		startBatch: (indexers) => {
			setBatchKeys(indexers.map(getIndexerKey));
			runTests(indexers);
		},
		cancelTests: () => {
			for (const controller of controllers.current) controller.abort();
			setBatchKeys([]);
		},
	};
}
