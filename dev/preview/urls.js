/** `{api, sandbox, mailInbox, preview}` of the stack that this bundle was built for. */
export const urls = JSON.parse(process.env.PREVIEW_URLS);
