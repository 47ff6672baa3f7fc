import { createContext, useContext, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTexts } from '../../src/i18n/texts';
import { api } from '../../src/redux/api';
import { postSecret } from '../../src/redux/endpoints/account';
import { directRequest } from '../../src/redux/endpoints/definitions';
import PasswordSheet from '../../src/screens/account/PasswordSheet';

// A platform may take 20 seconds over each of the calls that check an account.
const TIMEOUT_MS = 120_000;

const Calls = createContext(null);

const request = (config) => directRequest({ method: 'POST', timeout: TIMEOUT_MS, ...config });

/** Provides `useAdminCall`, and asks for the password whenever the server wants it again. */
export function AdminCalls({ children }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(null);

  async function call(config) {
    try {
      return await dispatch(request(config));
    } catch (problem) {
      if (problem.code !== 'password_again') throw problem;
      const isGiven = await new Promise((answer) => setAsking({ answer }));
      setAsking(null);
      if (!isGiven) throw problem;
      return await dispatch(request(config));
    } finally {
      // Also after a failure, whose answer may have been lost on the way back.
      dispatch(api.util.invalidateTags(['agent', 'channel', 'customer']));
    }
  }

  return (
    <Calls value={call}>
      {children}
      {asking ? (
        <PasswordSheet
          title={t('console.passwordAgain')}
          post={(data) => postSecret('/admin/password', data)}
          onDone={() => asking.answer(true)}
          onClose={() => asking.answer(false)}
        />
      ) : null}
    </Calls>
  );
}

/** Makes an administrator's request from axios options; a POST unless they say otherwise. */
export const useAdminCall = () => useContext(Calls);

/** The same for a button: `run(config)` resolves to the answer, or to null and sets `error`. */
export function useAdminAction() {
  const call = useAdminCall();
  const [{ isBusy, error }, setState] = useState({});

  async function run(config) {
    setState({ isBusy: true });
    try {
      const answer = await call(config);
      setState({});
      return answer;
    } catch (problem) {
      setState({ error: problem });
      return null;
    }
  }

  return { run, isBusy, error, clearError: () => setState({}) };
}
