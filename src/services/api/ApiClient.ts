import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ImageStore } from '@/platform/images';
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
const UPLOAD_TIMEOUT_MS = 180_000;

export class ApiClient {
  readonly baseUrl: string;
  token: string | null = null;
  /** One per WebSocket. Call them after a resume or a change of network, which can leave it half-open. */
  readonly socketChecks = new Set<() => void>();
  private readonly http: AxiosInstance;
  private readonly imageStore: ImageStore;
  private readonly onUnauthorized: (errorCode: string) => void;

  constructor(
    baseUrl: string,
    imageStore: ImageStore,
    onUnauthorized: (errorCode: string) => void,
  ) {
    this.baseUrl = baseUrl;
    this.http = axios.create({ baseURL: baseUrl });
    this.imageStore = imageStore;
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
    { method, url, query, body, imageKey, extraTimeoutMs = 0 }: ApiRequest,
    mutationId?: string,
  ): Promise<unknown> {
    const token = this.token;
    const content: AxiosRequestConfig = imageKey
      ? await this.buildUploadConfig(imageKey)
      : { data: body, timeout: REQUEST_TIMEOUT_MS + extraTimeoutMs };
    const headers = {
      ...content.headers,
      Authorization: token && `Bearer ${token}`,
      'Mutation-Id': mutationId,
    };
    try {
      return (
        await this.http.request({
          method,
          url,
          params: query,
          ...content,
          headers,
        })
      ).data;
    } catch (error) {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const apiError = new ApiError(
        error.response?.status || null,
        error.response?.data || {},
      );
      if (apiError.status === 401 && token && token === this.token) {
        this.onUnauthorized(apiError.code);
      }
      throw apiError;
    }
  }

  private async buildUploadConfig(
    imageKey: string,
  ): Promise<AxiosRequestConfig> {
    const image = await this.imageStore.findImage(imageKey);
    if (!image) {
      // As a network error, a lost file would block the write queue forever.
      throw new ApiError(422, {
        code: 'invalid_image',
        detail: `imageKey=${imageKey} matches no stored image`,
      });
    }
    return {
      data: { file: image.formPart },
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    };
  }
}
