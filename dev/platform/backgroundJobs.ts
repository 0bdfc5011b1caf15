import type { BackgroundJobs } from '@/platform/backgroundJobs';

let runJob = async () => {};

/** The periodic job runs when its button in the preview's side panel is pressed. */
export const backgroundJobs: BackgroundJobs = {
  setJobHandler(handler) {
    runJob = handler;
    document
      .getElementById('background-job')
      ?.addEventListener('click', runJob);
  },
  async scheduleNetworkJob() {
    window.addEventListener('online', runJob, { once: true });
  },
};
