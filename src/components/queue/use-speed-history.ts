import { useAtom } from "jotai";
import { useEffect } from "react";
import { MINUTE_MS } from "~/models/duration";
import { QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import { useIsVisible } from "~/queries/use-is-visible";
import { type SpeedSample, speedSamplesAtom } from "~/state/queue";

const MAX_SAMPLE_COUNT = 24;
const MAX_SAMPLE_AGE_MS = 10 * MINUTE_MS;
/** The responses of one poll arrive separately and make one sample. */
const MIN_SAMPLE_INTERVAL_MS = 2_500;
/** Longer than the time between two responses, so that the timer never fires while the polls bring changes. */
const REPEAT_INTERVAL_MS = QUEUE_POLL_INTERVAL_MS + MIN_SAMPLE_INTERVAL_MS;

function addSample(samples: SpeedSample[], { time, speedBps }: SpeedSample): SpeedSample[] {
	const recentSamples = samples.filter((old) => time - old.time < MAX_SAMPLE_AGE_MS);
	const lastTime = recentSamples.at(-1)?.time ?? 0;
	const nextSamples =
		time - lastTime < MIN_SAMPLE_INTERVAL_MS
			? [...recentSamples.slice(0, -1), { time: lastTime, speedBps }]
			: [...recentSamples, { time, speedBps }];
	return nextSamples.slice(-MAX_SAMPLE_COUNT);
}

/**
 * Records `speedBps` at `time`, unless `time` is null, and returns the recent values of `scope`. A poll
 * that changes nothing does not advance `time`, so a timer repeats the speed until the history is level.
 */
export function useSpeedHistory(scope: string, speedBps: number, time: number | null): number[] {
	const [samplesByScope, setSamplesByScope] = useAtom(speedSamplesAtom);
	const speeds = samplesByScope[scope]?.map((sample) => sample.speedBps) ?? [speedBps];
	const needsTimer = useIsVisible() && speeds.some((speed) => speed !== speedBps);
	useEffect(() => {
		if (time === null) return;
		function recordSpeed(sampleTime: number): void {
			setSamplesByScope((current) => ({
				...current,
				[scope]: addSample(current[scope] ?? [], { time: sampleTime, speedBps }),
			}));
		}
		recordSpeed(time);
		if (!needsTimer) return;
		const timer = setInterval(() => recordSpeed(Date.now()), REPEAT_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [scope, speedBps, time, needsTimer, setSamplesByScope]);
	return speeds;
}
