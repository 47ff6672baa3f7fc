import { callJson } from '../http.js';
import { NotTaken, Refused } from '../outcomes.js';

const THROTTLED = new Set([40100, 40016]);

/** TikTok's errors arrive inside HTTP 200: only code 0 is success. */
export async function call({ settings, timeoutMs }, path, options) {
  const base = settings.apiBase ?? 'https://business-api.tiktok.com';
  const { code, message, data } = await callJson(`${base}/open_api/v1.3/${path}/`, {
    headers: { 'access-token': settings.accessToken },
    ...options,
    timeoutMs,
  });
  if (code === 0) return data;
  if (THROTTLED.has(code)) throw new NotTaken(message);
  throw code < 50_000 ? new Refused(message) : new Error(message);
}
