import {
  ApiError,
  errorBodySchema,
  okSchema,
  receiptAnswerSchema,
  RETRY,
  sessionSchema,
  submitAnswerSchema,
  syncAnswerSchema,
  uploadAnswerSchema,
  type Api,
} from '@termite/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

function failureOf(status: number, body: unknown): ApiError {
  const refusal = errorBodySchema.safeParse(body);
  return new ApiError(
    refusal.success && status >= 400
      ? { kind: 'refused', status, ...refusal.data.error }
      : { kind: 'strangeAnswer', status },
  );
}

function jsonIn(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

const PDF_MAGIC = '%PDF-';

export function createHttpApi(baseURL: string, answerWithinMs: number = RETRY.answerWithinMs): Api {
  const client = axios.create({ baseURL, proxy: false, validateStatus: null });

  /** The time limit starts again whenever bytes move, or a large report could never cross a weak signal. */
  async function exchange(
    token: string | null,
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    const abort = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let settled = false;
    const restartTimer = (): void => {
      clearTimeout(timer);
      if (!settled) timer = setTimeout(() => abort.abort(), answerWithinMs);
    };
    restartTimer();
    try {
      return await client.request({
        ...request,
        headers: { ...request.headers, ...(token !== null && { Authorization: `Bearer ${token}` }) },
        signal: abort.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
    } catch {
      throw new ApiError({ kind: 'noAnswer' });
    } finally {
      settled = true;
      restartTimer();
    }
  }

  /**
   * Success is the expected JSON, about this very request. A Wi-Fi login page also says 200,
   * and an earlier answer that a proxy repeats would pass off unsent mail as sent.
   */
  async function call<Answer>(
    schema: ZodType<Answer>,
    token: string | null,
    request: AxiosRequestConfig,
    isAboutRequest: (answer: Answer) => boolean = () => true,
  ): Promise<Answer> {
    const { status, data } = await exchange(token, { method: 'POST', ...request });
    const answer = schema.safeParse(data);
    if (status < 300 && answer.success && isAboutRequest(answer.data)) return answer.data;
    throw failureOf(status, data);
  }

  return {
    requestCode: async (email) => void (await call(okSchema, null, { url: '/auth/code', data: { email } })),
    verifyCode: (email, code) => call(sessionSchema, null, { url: '/auth/verify', data: { email, code } }),
    signOut: async (token) => void (await call(okSchema, token, { url: '/auth/sign-out', data: {} })),
    uploadPicture: (token, id, bytes) =>
      call(
        uploadAnswerSchema,
        token,
        {
          url: '/photos',
          params: { id },
          headers: { 'Content-Type': 'application/octet-stream' },
          // axios sends the whole buffer behind a view, so it gets a buffer of exactly these bytes.
          data: new Uint8Array(bytes).buffer,
        },
        (answer) => answer.id === id,
      ),
    syncInspection: (token, id, data) =>
      call(
        syncAnswerSchema,
        token,
        { method: 'PUT', url: `/inspections/${id}`, data },
        (answer) => answer.id === id && answer.revision >= data.revision,
      ),
    submitInspection: (token, id, data) =>
      call(submitAnswerSchema, token, { url: `/inspections/${id}/submit`, data }, ({ deliveries }) =>
        data.recipients.every((wanted) => deliveries.some(({ recipient }) => recipient === wanted)),
      ),
    sendReceipt: (token, data) =>
      call(receiptAnswerSchema, token, { url: '/receipts', data }, (answer) => answer.id === data.id),
    async downloadReport(token, id) {
      const { status, data } = await exchange(token, {
        url: `/inspections/${id}/report`,
        responseType: 'arraybuffer',
      });
      const bytes = new Uint8Array(data as ArrayBuffer);
      if (status === 200 && String.fromCharCode(...bytes.subarray(0, PDF_MAGIC.length)) === PDF_MAGIC)
        return bytes;
      throw failureOf(status, jsonIn(bytes));
    },
  };
}
