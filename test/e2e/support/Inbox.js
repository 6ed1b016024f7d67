import { expect } from '@playwright/test';

// The server waits 30 s for a push acknowledgement before it sends an email.
const EMAIL_TIMEOUT_MS = 60_000;

/** Reads the emails that the server sent to MailDev. */
export class Inbox {
  constructor(request, inboxUrl) {
    this.request = request;
    this.inboxUrl = inboxUrl;
  }

  /** Resolves to `{subject, text, html, links}` for each email to `address`, oldest first. */
  async getEmails(address) {
    const response = await this.request.get(`${this.inboxUrl}/email`, {
      params: { 'headers.to': address },
    });
    return (await response.json()).map(({ subject, text, html }) => ({
      subject,
      text,
      html,
      links: text.match(/https?:\/\/\S+/g) ?? [],
    }));
  }

  /** Resolves to the latest email to `address` whose subject matches `subjectPattern`. */
  async waitForEmail(address, subjectPattern = /./) {
    const findEmail = async () =>
      (await this.getEmails(address)).findLast(({ subject }) =>
        subjectPattern.test(subject),
      );
    await expect
      .poll(findEmail, {
        message: `an email to ${address} with subject ${subjectPattern}`,
        timeout: EMAIL_TIMEOUT_MS,
      })
      .toBeDefined();
    return findEmail();
  }
}
