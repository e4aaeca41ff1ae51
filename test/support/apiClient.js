import { randomUUID } from 'node:crypto';

/**
 * A JSON client. `get`, `post`, `put`, `patch` and `delete` resolve to the body, and throw unless
 * the status is 2xx. `request` resolves to { status, headers, body } whatever the status.
 * A POST gets a new Idempotency-Key unless `headers` gives one; null leaves a header out.
 */
export function createApiClient(baseUrl, token) {
  async function request(method, path, { body, headers } = {}) {
    const requestHeaders = new Headers();
    if (token) requestHeaders.set('Authorization', `Bearer ${token}`);
    if (body !== undefined) requestHeaders.set('Content-Type', 'application/json');
    if (method === 'POST') requestHeaders.set('Idempotency-Key', randomUUID());
    for (const [name, value] of Object.entries(headers ?? {})) {
      if (value === null) requestHeaders.delete(name);
      else requestHeaders.set(name, value);
    }

    const response = await fetch(baseUrl + path, {
      method,
      headers: requestHeaders,
      body: JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  async function requestBody(method, path, options) {
    const { status, body } = await request(method, path, options);
    if (status >= 300)
      throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  return {
    request,
    get: (path, headers) => requestBody('GET', path, { headers }),
    post: (path, body, headers) => requestBody('POST', path, { body, headers }),
    put: (path, body, headers) => requestBody('PUT', path, { body, headers }),
    patch: (path, body, headers) => requestBody('PATCH', path, { body, headers }),
    delete: (path, headers) => requestBody('DELETE', path, { headers }),
  };
}
