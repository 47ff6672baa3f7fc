import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useSignInUpkeep } from '../../src/navigation/useSignInUpkeep';
import { selectMe } from '../../src/redux/session';
import EntryScreen from '../../src/screens/signIn/EntryScreen';
import { AdminCalls } from '../parts/AdminCalls';
import Sections from '../Sections';
import FirstSteps from './FirstSteps';
import Gate from './Gate';
import Setup from './Setup';
import { setupToken } from './setupToken';

/** Whatever comes before the console: the first set-up, signing in, and the right to be here. */
export default function Entry() {
  const me = useSelector(selectMe);
  const [token, setToken] = useState(setupToken);
  // Held from the set-up's form to its last step, so that two-step does not ask for it again.
  const [setupPassword, setSetupPassword] = useState(null);
  useSignInUpkeep();

  function leaveSetup(password) {
    // A phone reloads the page after a visit to the authenticator app, and the link is spent by then.
    window.history.replaceState(null, '', window.location.pathname);
    setSetupPassword(password);
    setToken(null);
  }

  if (token) return <Setup token={token} onDone={leaveSetup} />;
  if (!me) return <EntryScreen />;
  return (
    <Gate key={me.id} password={setupPassword}>
      <AdminCalls>
        {setupPassword ? <FirstSteps onDone={() => setSetupPassword(null)} /> : <Sections />}
      </AdminCalls>
    </Gate>
  );
}
