import axios, { type AxiosInstance } from 'axios';
import { ApiError } from './ApiError';
import {
  buildRequest,
  type ApiRequest,
  type Method,
  type PathOf,
  type RequestOptions,
  type ResponseOf,
} from './requests';

const REQUEST_TIMEOUT_MS = 30_000;

export class ApiClient {
  readonly baseUrl: string;
  token: string | null = null;
  private readonly http: AxiosInstance;
  private readonly onUnauthorized: () => void;

  constructor(baseUrl: string, onUnauthorized: () => void) {
    this.baseUrl = baseUrl;
    this.http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
    this.onUnauthorized = onUnauthorized;
  }

  /** Calls the API now, for what cannot be queued offline. Rejects with an `ApiError`. */
  call<M extends Method, P extends PathOf<M>>(
    method: M,
    pathTemplate: P,
    options: RequestOptions<M, P>,
  ): Promise<ResponseOf<M, P>> {
    return this.sendRequest(
      buildRequest(method, pathTemplate, options),
    ) as Promise<ResponseOf<M, P>>;
  }

  async sendRequest(
    { method, url, query, body }: ApiRequest,
    mutationId?: string,
  ): Promise<unknown> {
    const token = this.token;
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'Mutation-Id': mutationId,
    };
    try {
      return (
        await this.http.request({
          method,
          url,
          params: query,
          data: body,
          headers,
        })
      ).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      if (error.response?.status === 401 && token && token === this.token) {
        this.onUnauthorized();
      }
      throw new ApiError(
        error.response?.status || null,
        error.response?.data || {},
      );
    }
  }
}
