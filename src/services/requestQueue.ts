import {createFailure, type RequestResult} from 'domain/requestResult';
import type {HttpReply, HttpRequest, HttpTransport} from './http';

type QueueResult = RequestResult<HttpReply>;

type Job = {
  request: HttpRequest;
  replacementKey?: string;
  controller: AbortController;
  resolve: (result: QueueResult) => void;
};

/**
 * Sends requests in order, one at a time: Arduino's web server serves one
 * client, and asynchronous servers reboot under bursts.
 */
export function createRequestQueue(transport: HttpTransport) {
  let queuedJobs: Job[] = [];
  let activeJob: Job | undefined;

  async function sendNextRequest() {
    const job = queuedJobs.shift();
    activeJob = job;
    if (job) {
      job.resolve(await transport(job.request, job.controller.signal));
      sendNextRequest();
    }
  }

  function cancelJob(job: Job) {
    job.resolve(createFailure('cancelled'));
    job.controller.abort();
  }

  /** Resolves the matching unsent requests as cancelled. */
  function cancelQueued(isMatch: (job: Job) => boolean) {
    queuedJobs.filter(isMatch).forEach(cancelJob);
    queuedJobs = queuedJobs.filter(job => !isMatch(job));
  }

  /** Aborts the request in flight if it matches. */
  function cancelActive(isMatch: (job: Job) => boolean) {
    if (activeJob && isMatch(activeJob)) {
      cancelJob(activeJob);
    }
  }

  /** Sends `request` at once if the queue is idle. It cancels an unsent request that has the same `replacementKey`. */
  function enqueue(request: HttpRequest, replacementKey?: string) {
    return new Promise<QueueResult>(resolve => {
      if (replacementKey) {
        cancelQueued(job => job.replacementKey === replacementKey);
      }
      const controller = new AbortController();
      queuedJobs.push({request, replacementKey, controller, resolve});
      if (!activeJob) {
        sendNextRequest();
      }
    });
  }

  return {enqueue, cancelQueued, cancelActive};
}
