/** Sends the requests that arrange and verify test data. Any status but 2xx throws. */
export class JsonClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  async send<Body>(method: 'GET' | 'POST' | 'PATCH', path: string, data?: object): Promise<Body> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(data),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Body;
  }
}
