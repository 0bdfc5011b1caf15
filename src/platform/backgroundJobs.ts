/** The system's job scheduler, which starts the app without its user interface. */
export interface BackgroundJobs {
  /** Starts the periodic job. The system can suspend the app once the promise of `runJob` settles. */
  setJobHandler(runJob: () => Promise<void>): void;
  /** Requests one more run as soon as there is a network, also after a reboot. Never rejects. */
  scheduleNetworkJob(): Promise<void>;
}
