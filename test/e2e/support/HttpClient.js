/** JSON requests to the API as `account`, or anonymously when it is null. */
export class HttpClient {
  constructor(request, apiUrl) {
    this.request = request;
    this.apiUrl = apiUrl;
  }

  /** Resolves to the response body; rejects for a status other than 2xx. */
  async send(account, path, { headers, ...options }) {
    const response = await this.request.fetch(this.apiUrl + path, {
      ...options,
      headers: {
        ...(account && { Authorization: `Bearer ${account.token}` }),
        ...headers,
      },
    });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${options.method} ${path} returned ${response.status()}: ${body}`,
      );
    }
    return body ? JSON.parse(body) : null;
  }

  get(account, path) {
    return this.send(account, path, { method: 'GET' });
  }

  post(account, path, data) {
    return this.send(account, path, { method: 'POST', data });
  }

  put(account, path, data) {
    return this.send(account, path, { method: 'PUT', data });
  }

  patch(account, path, data) {
    return this.send(account, path, { method: 'PATCH', data });
  }
}
