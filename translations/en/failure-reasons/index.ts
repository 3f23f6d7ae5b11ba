import downloads from "./downloads.json";
import instances from "./instances.json";
import library from "./library.json";
import queue from "./queue.json";
import requests from "./requests.json";
import subtitles from "./subtitles.json";

/** The title and message of each `FailureReason`. `{{name}}` is the instance. */
export const failureReason = {
	...downloads,
	...instances,
	...library,
	...queue,
	...requests,
	...subtitles,
};
