import pLimit from "p-limit";
import { useEffect, useRef, useState } from "react";
import { toFailure } from "~/api/http/service-error";
import { describeFailure } from "~/i18n/describe-failure";
import {
	getIndexerKey,
	type Indexer,
	type IndexerTest,
	toIndexerTest,
} from "~/models/indexers/indexer";
import { invalidateQueryKey } from "~/queries/invalidation";
import { useRuntime } from "~/runtime/app-runtime";
import { listIndexerQueryKeys } from "./indexer-writes";
import { testIndexer } from "./indexers";

/** Prowlarr's own "test all" is sequential and reports nothing until the end, so each is tested singly. */
const MAX_CONCURRENT_TESTS = 3;

export type TestBatch = { totalCount: number; finishedTests: IndexerTest[] };

export type IndexerTests = {
	/** By `getIndexerKey`. */
	tests: Record<string, IndexerTest | undefined>;
	/** The latest "Test all". */
	batch: TestBatch | null;
	startTest(indexer: Indexer): void;
	startBatch(indexers: Indexer[]): void;
	cancelTests(): void;
};

function toUntested(error: unknown): IndexerTest {
	return { state: "untested", message: describeFailure(toFailure(error)).message };
}

/** Prowlarr stores no test results, so they last while the screen is open. */
export function useIndexerTests(): IndexerTests {
	const runtime = useRuntime();
	const [tests, setTests] = useState<IndexerTests["tests"]>({});
	const [batch, setBatch] = useState<TestBatch | null>(null);
	const [limitTests] = useState(() => pLimit(MAX_CONCURRENT_TESTS));
	const controllers = useRef(new Set<AbortController>());

	useEffect(() => {
		const activeControllers = controllers.current;
		return () => {
			for (const controller of activeControllers) controller.abort();
		};
	}, []);

	async function runTest(indexer: Indexer, onFinish?: (test: IndexerTest) => void): Promise<void> {
		const setTest = (test: IndexerTest | undefined) =>
			setTests((current) => ({ ...current, [getIndexerKey(indexer)]: test }));
		const controller = new AbortController();
		controllers.current.add(controller);
		setTest({ state: "queued" });
		const finishedTest = await limitTests(() => {
			setTest({ state: "testing" });
			return testIndexer(runtime, indexer, controller.signal).then(toIndexerTest, toUntested);
		});
		controllers.current.delete(controller);
		if (controller.signal.aborted) return setTest(undefined);
		setTest(finishedTest);
		onFinish?.(finishedTest);
	}

	async function runTests(indexers: Indexer[], onFinish?: (test: IndexerTest) => void) {
		await Promise.all(indexers.map((indexer) => runTest(indexer, onFinish)));
		for (const instanceId of new Set(indexers.map((indexer) => indexer.instanceId)))
			for (const queryKey of listIndexerQueryKeys(instanceId))
				invalidateQueryKey(runtime, queryKey);
	}

	function startTest(indexer: Indexer): void {
		runTests([indexer]);
	}

	function addToBatch(test: IndexerTest): void {
		setBatch(
			(current) => current && { ...current, finishedTests: [...current.finishedTests, test] },
		);
	}

	function startBatch(indexers: Indexer[]): void {
		setBatch({ totalCount: indexers.length, finishedTests: [] });
		runTests(indexers, addToBatch);
	}

	function cancelTests(): void {
		for (const controller of controllers.current) controller.abort();
		setBatch(null);
	}

	return { tests, batch, startTest, startBatch, cancelTests };
}
