export interface HttpResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** A client of the API for the demo plant, tests and benchmarks. */
export class HttpClient {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  /** Returns every response. A body that is not JSON is a Buffer. */
  async sendRequest<Body>(
    method: string,
    path: string,
    body?: object,
    headers: Record<string, string> = {},
  ): Promise<HttpResponse<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.serverUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const content = Buffer.from(await response.arrayBuffer());
    const hasJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(content.toString()) : content,
    };
  }

  get<Body>(path: string): Promise<Body> {
    return this.requestBody('GET', path);
  }

  post<Body>(path: string, body: object = {}): Promise<Body> {
    return this.requestBody('POST', path, body);
  }

  put<Body>(path: string, body: object): Promise<Body> {
    return this.requestBody('PUT', path, body);
  }

  patch<Body>(path: string, body: object): Promise<Body> {
    return this.requestBody('PATCH', path, body);
  }

  sendFile<Body>(path: string, content: Uint8Array): Promise<HttpResponse<Body>> {
    const formData = new FormData();
    formData.append('file', new Blob([new Uint8Array(content)]), 'file');
    return this.sendRequest('POST', path, formData);
  }

  /** Throws unless the status is 200. */
  private async requestBody<Body>(method: string, path: string, requestBody?: object): Promise<Body> {
    const { status, body } = await this.sendRequest<Body>(method, path, requestBody);
    if (status !== 200) throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
