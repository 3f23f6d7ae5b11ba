import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import type { BackgroundScheduler } from "./types";

const TASK_NAME = "check-events";

/** The shortest interval that the systems accept. They treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundScheduler(): BackgroundScheduler {
	return {
		defineTask: (task) =>
			TaskManager.defineTask(TASK_NAME, () =>
				task().then(
					() => BackgroundTask.BackgroundTaskResult.Success,
					() => BackgroundTask.BackgroundTaskResult.Failed,
				),
			),
		setScheduled: (isScheduled) =>
			isScheduled
				? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
				: BackgroundTask.unregisterTaskAsync(TASK_NAME),
	};
}
