export interface BackgroundFetchService {
  /**
   * Asks the system to run `task` about every 15 minutes while the app is not in use. Call it once,
   * from the entry point: Android also runs the task after termination, with no component mounted.
   * The task has 30 s, and JavaScript timers may not fire during it.
   */
  registerTask(task: () => Promise<void>): void;
}
