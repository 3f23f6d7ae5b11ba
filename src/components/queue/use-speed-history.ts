import { useAtom } from "jotai";
import { useEffect } from "react";
import { MINUTE_MS } from "~/models/duration";
import { speedSamplesAtom } from "~/state/queue";

const MAX_SAMPLE_COUNT = 24;
const MAX_SAMPLE_AGE_MS = 10 * MINUTE_MS;
/** The responses of one poll arrive separately and make one sample. */
const MIN_SAMPLE_INTERVAL_MS = 2_500;

/** Records `speedBps` at `time`, unless `time` is null, and returns the recent values of `scope`. */
export function useSpeedHistory(scope: string, speedBps: number, time: number | null): number[] {
	const [samplesByScope, setSamplesByScope] = useAtom(speedSamplesAtom);
	useEffect(() => {
		if (time === null) return;
		setSamplesByScope((current) => {
			const samples = (current[scope] ?? []).filter((old) => time - old.time < MAX_SAMPLE_AGE_MS);
			const lastTime = samples.at(-1)?.time ?? 0;
			const nextSamples =
				time - lastTime < MIN_SAMPLE_INTERVAL_MS
					? [...samples.slice(0, -1), { time: lastTime, speedBps }]
					: [...samples, { time, speedBps }];
			return { ...current, [scope]: nextSamples.slice(-MAX_SAMPLE_COUNT) };
		});
	}, [scope, speedBps, time, setSamplesByScope]);
	return samplesByScope[scope]?.map((sample) => sample.speedBps) ?? [speedBps];
}
