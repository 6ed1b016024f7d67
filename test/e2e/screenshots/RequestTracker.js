import { expect } from '../support';

/** Tracks a page's unanswered requests, so that no screenshot is taken mid-load. */
export class RequestTracker {
  constructor(page) {
    this.pendingRequests = new Set();
    page.on('request', request => this.pendingRequests.add(request));
    page.on('requestfinished', request => this.ignore(request));
    page.on('requestfailed', request => this.ignore(request));
  }

  ignore(request) {
    this.pendingRequests.delete(request);
  }

  waitUntilIdle() {
    return expect
      .poll(() => [...this.pendingRequests].map(request => request.url()), {
        intervals: [50],
      })
      .toEqual([]);
  }
}
