import axios from 'axios';

const TIMEOUT_MS = 15_000;
const SIGNED_OUT = { status: 401, code: 'sign_in_required' };

/** A request for a file gets its refusal as bytes too. */
function bodyOf({ data, headers }) {
  const isUnread = data instanceof ArrayBuffer && /json/.test(headers['content-type']);
  return isUnread ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Every failure as `{status, code, message}`; status 0 means that the server did not answer. */
function asProblem({ response }) {
  if (!response) return { status: 0, code: 'unreachable' };
  const body = bodyOf(response);
  return {
    code: 'server_error',
    ...(body?.code && body),
    status: response.status,
  };
}

/** The one axios instance, with the tokens. `onRefused(code)` is called when the sign-in is over. */
export function createHttp({ serverUrl, tokenStore }, onRefused) {
  // Otherwise each request waits for the browser's cookies, to look for a token that we never set.
  const client = axios.create({ timeout: TIMEOUT_MS, withXSRFToken: false });
  const cookie = tokenStore.usesCookie;
  // What is held of the present sign-in; null once it is over. A call belongs to the one it began in.
  let current = {};

  async function send(config) {
    try {
      return (await client.request({ baseURL: serverUrl(), ...config })).data;
    } catch (error) {
      throw asProblem(error);
    }
  }

  /** Waits for `work`, whose outcome is dropped if the sign-in has ended meanwhile. */
  async function within(signIn, work) {
    if (!signIn || signIn !== current) throw SIGNED_OUT;
    const [{ status, value, reason }] = await Promise.allSettled([work()]);
    if (signIn !== current) throw SIGNED_OUT;
    if (status === 'fulfilled') return value;
    if (reason.code === 'account_disabled') onRefused(reason.code);
    throw reason;
  }

  async function keep(signIn, { accessToken, refreshToken, agent }) {
    Object.assign(signIn, { agentId: agent.id, tokens: { accessToken, refreshToken } });
    await tokenStore.write(signIn.tokens);
    return accessToken;
  }

  async function refresh(signIn, wasJustRefused) {
    const data = { refreshToken: signIn.tokens?.refreshToken, cookie };
    const ask = () => within(signIn, () => send({ method: 'POST', url: '/auth/refresh', data }));
    try {
      // The server was there a moment ago, so silence is likely a lost answer, and it is safe to repeat.
      const granted = await ask().catch((problem) =>
        wasJustRefused && problem.status === 0 ? ask() : Promise.reject(problem),
      );
      // Tabs share the cookie, and another of them may have signed in as somebody else.
      if (granted.agent.id !== (signIn.agentId ?? granted.agent.id)) throw SIGNED_OUT;
      return await keep(signIn, granted);
    } catch (problem) {
      // Only our server's own refusal signs out; a proxy's or a dead network's does not.
      if (problem.code === SIGNED_OUT.code && signIn === current) onRefused(problem.code);
      throw problem;
    } finally {
      signIn.renewing = null;
    }
  }

  /** A token other than the refused one. All who ask at once share one refresh. */
  async function tokenOf(signIn, refusedToken) {
    const stored = await within(signIn, async () => signIn.tokens ?? tokenStore.read());
    signIn.tokens ??= stored;
    if (signIn.tokens && signIn.tokens.accessToken !== refusedToken)
      return signIn.tokens.accessToken;
    return (signIn.renewing ??= refresh(signIn, Boolean(refusedToken)));
  }

  const sendWith = (signIn, token, config) =>
    within(signIn, () =>
      send({ ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } }),
    );

  return {
    accessToken: () => tokenOf(current),
    renew: (refusedToken) => tokenOf(current, refusedToken),

    async request(config) {
      const signIn = current;
      const token = await tokenOf(signIn);
      try {
        return await sendWith(signIn, token, config);
      } catch (problem) {
        if (problem.status !== 401) throw problem;
        return sendWith(signIn, await tokenOf(signIn, token), config);
      }
    },

    async signIn(baseURL, form) {
      const data = { ...form, cookie };
      const granted = await send({ baseURL, method: 'POST', url: '/auth/login', data });
      // Some other site, or a hotspot's own page.
      if (!granted?.accessToken) throw { status: 404, code: 'server_unknown' };
      await keep((current = {}), granted);
      return granted;
    },

    revoke: (baseURL, signOutKey) =>
      send({ baseURL, method: 'POST', url: '/auth/revoke', data: { signOutKey } }),

    /** Takes up the sign-in that another tab has made, through the cookie that they share. */
    join(agentId) {
      current = { agentId };
    },

    forgetTokens() {
      current = null;
      return tokenStore.clear();
    },
  };
}
