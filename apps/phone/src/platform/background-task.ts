import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const SHORTEST_INTERVAL_MIN = 15;

/**
 * Has the system run `work` now and then while the app is closed. Call it while the bundle loads: a launch for the task
 * draws no screen. Returns the function that asks for the runs.
 */
export function defineBackgroundTask(name: string, work: () => Promise<void>): () => void {
  defineTask(name, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
  // The rider may have switched background refresh off. The work then waits for the next launch.
  return () => void registerTaskAsync(name, { minimumInterval: SHORTEST_INTERVAL_MIN }).catch(() => {});
}
