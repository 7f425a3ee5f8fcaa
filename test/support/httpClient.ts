import { nodeFetch } from './nodeFetch';

type Headers = Record<string, string>;

export interface HttpResponse {
  status: number;
  headers: Response['headers'];
  /** Parsed if the response is JSON, and its text otherwise. */
  body: unknown;
  bytes: Buffer;
}

/** Sends raw requests, so that a test sees exactly what the server returns. */
export class HttpClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Headers = {},
  ) {}

  withHeaders(headers: Headers): HttpClient {
    return new HttpClient(this.baseUrl, { ...this.headers, ...headers });
  }

  get(path: string): Promise<HttpResponse> {
    return this.send('GET', path);
  }

  post(path: string, body?: unknown): Promise<HttpResponse> {
    return this.send('POST', path, body);
  }

  put(path: string, body?: unknown): Promise<HttpResponse> {
    return this.send('PUT', path, body);
  }

  patch(path: string, body?: unknown): Promise<HttpResponse> {
    return this.send('PATCH', path, body);
  }

  delete(path: string): Promise<HttpResponse> {
    return this.send('DELETE', path);
  }

  /** Sends a Buffer as it is, and any other body as JSON. */
  async send(method: string, path: string, body?: unknown): Promise<HttpResponse> {
    const response = await nodeFetch(this.baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...this.headers },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    const { status, headers } = response;
    return { status, headers, bytes, body: isJson ? JSON.parse(String(bytes)) : String(bytes) };
  }
}

/** Returns the body of a response that a test's set-up depends on. */
export function requireSuccess(response: HttpResponse): unknown {
  if (response.status >= 300) {
    throw new Error(`Expected a 2xx status, got ${response.status}: ${response.bytes}`);
  }
  return response.body;
}
