import { runWrite } from "~/queries/create-write";
import { getStreamActivityQuery } from "~/queries/stats/stats";
import { stopStreamWrite } from "~/queries/stats/stream-writes";
import { observeValue, type WriteCase } from "../write-case";

export const WRITE_CASES: WriteCase[] = [
	{
		write: stopStreamWrite,
		fakes: ["tautulli"],
		requestPattern: /cmd=terminate_session/,
		async prepare({ runtime, instanceIds: { tautulli } }) {
			const query = getStreamActivityQuery(runtime, tautulli);
			const [stream] = (await runtime.queryClient.fetchQuery(query)).streams;
			if (!stream) throw new Error("The fake Tautulli has no stream");
			const send = () => runWrite(runtime, stopStreamWrite, { stream, message: "" });
			return {
				send,
				observed: observeValue(
					(device) => getStreamActivityQuery(device, tautulli),
					({ streams }) => streams.map(({ userName }) => userName),
				),
				before: ["Maya", "Jonas"],
				after: ["Jonas"],
				secondTap: { send, after: ["Jonas"] },
			};
		},
	},
];
