import type { ErrorBody } from '@bellwether/contract/errors';
import { FORMER_TEAMMATE } from '@bellwether/contract/profile/schemas';
import { create } from 'axios';
import { ApiError, unreachable } from '@/src/api/api-error';
import { i18n } from '@/src/i18n';
import type { Transport } from './transport';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 10 * 60_000;

const client = create({ validateStatus: null });

/** A deleted account's name is stored in English, and can stand in any record, or under the account's id. */
function translateName(key: string, value: unknown): unknown {
  return value === FORMER_TEAMMATE && /name$|^[\da-f-]{36}$/i.test(key)
    ? i18n.t('profile.former_teammate')
    : value;
}

export function axiosTransport(defaultAddress: () => string): Transport {
  return async ({ method, path, query, body, token, isBinary, onProgress, timeoutMs, serverAddress }) => {
    const { status, data, headers } = await client
      .request<unknown>({
        method,
        baseURL: serverAddress ?? defaultAddress(),
        url: path,
        params: query,
        data: method === 'GET' ? undefined : (body ?? {}),
        headers: { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) },
        responseType: isBinary ? 'arraybuffer' : 'json',
        parseReviver: i18n.language === 'en' ? undefined : translateName,
        timeout: timeoutMs ?? (isBinary || body instanceof FormData ? FILE_TIMEOUT_MS : TIMEOUT_MS),
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      })
      .catch(() => {
        throw unreachable();
      });

    if (status < 400 && isBinary) return data;
    // Anything but JSON is a proxy's or a Wi-Fi portal's page, and no word from our server.
    if (!String(headers['content-type']).includes('json')) throw unreachable();
    if (status < 400) return data;
    const { code, values, fields } = (
      isBinary ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data
    ) as ErrorBody;
    throw new ApiError(status, { code, values }, fields);
  };
}
