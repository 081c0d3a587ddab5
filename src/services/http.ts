import axios from 'axios';
import {MAX_REPLY_LENGTH, REQUEST_TIMEOUT_MS} from 'config';
import {createFailure, type RequestResult} from 'domain/requestResult';

export type HttpRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  body?: object;
};

export type HttpReply = {status: number; text: string};

/** Sends one request. Never rejects, and settles as soon as `signal` aborts. */
export type HttpTransport = (
  request: HttpRequest,
  signal?: AbortSignal,
) => Promise<RequestResult<HttpReply>>;

export const sendHttpRequest: HttpTransport = async (request, signal) => {
  const controller = new AbortController();
  let failure = createFailure('unreachable');
  const abortRequest = (reason: 'timeout' | 'cancelled' | 'replyTooLarge') => {
    failure = createFailure(reason);
    controller.abort();
  };
  // Android reports a timeout as ERR_NETWORK, so the deadline uses AbortController.
  const deadline = setTimeout(abortRequest, REQUEST_TIMEOUT_MS, 'timeout');
  signal?.addEventListener('abort', () => abortRequest('cancelled'));

  try {
    const {status, data} = await axios.request<string>({
      method: request.method,
      url: request.url,
      data: request.body,
      signal: controller.signal,
      // Android pauses JavaScript timers in the background, where only this native timeout applies.
      timeout: REQUEST_TIMEOUT_MS + 500,
      // Both platforms otherwise cache GET replies and keep cookies on disk.
      headers: {'Cache-Control': 'no-store'},
      withCredentials: false,
      proxy: false,
      responseType: 'text',
      validateStatus: null,
      // XMLHttpRequest ignores maxContentLength.
      onDownloadProgress: ({loaded}) => {
        if (loaded > MAX_REPLY_LENGTH) {
          abortRequest('replyTooLarge');
        }
      },
    });
    return data.length > MAX_REPLY_LENGTH
      ? createFailure('replyTooLarge')
      : {ok: true, value: {status, text: data}};
  } catch {
    return failure;
  } finally {
    clearTimeout(deadline);
  }
};
