import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** Every failure as `{status, code, message}`; status 0 means that the server did not answer. */
function asProblem({ response }) {
  if (!response) return { status: 0, code: 'unreachable' };
  return {
    code: 'server_error',
    ...(response.data?.code && response.data),
    status: response.status,
  };
}

/** The one axios instance, with the tokens. `onRefused(code)` is called when the sign-in is over. */
export function createHttp({ serverUrl, tokenStore }, onRefused) {
  const client = axios.create({ timeout: TIMEOUT_MS });
  const cookie = tokenStore.usesCookie;
  let tokens = null;
  let renewing = null;

  async function send(config) {
    try {
      return (await client.request({ baseURL: serverUrl(), ...config })).data;
    } catch (error) {
      throw asProblem(error);
    }
  }

  async function obtain(url, data) {
    const granted = await send({ method: 'POST', url, data: { ...data, cookie } });
    tokens = { accessToken: granted.accessToken, refreshToken: granted.refreshToken };
    await tokenStore.write(tokens);
    return granted;
  }

  function leaveIfRefused(problem) {
    if (problem.status === 401 || problem.code === 'account_disabled') onRefused(problem.code);
    throw problem;
  }

  /** A token newer than the refused one. All who ask at once share one refresh. */
  async function renew(refusedToken) {
    if (tokens && tokens.accessToken !== refusedToken) return tokens.accessToken;
    renewing ??= obtain('/auth/refresh', { refreshToken: tokens?.refreshToken })
      .catch(leaveIfRefused)
      .finally(() => (renewing = null));
    return (await renewing).accessToken;
  }

  async function accessToken() {
    tokens ??= await tokenStore.read();
    return tokens?.accessToken ?? renew();
  }

  const sendWith = (token, config) =>
    send({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } });

  return {
    accessToken,
    renew,
    signIn: (form) => obtain('/auth/login', form),

    async request(config) {
      const token = await accessToken();
      try {
        return await sendWith(token, config);
      } catch (problem) {
        if (problem.status !== 401) return leaveIfRefused(problem);
        return sendWith(await renew(token), config).catch(leaveIfRefused);
      }
    },

    forgetTokens() {
      tokens = null;
      return tokenStore.clear();
    },
  };
}
