import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useTexts } from '../../i18n/texts';
import { followNextStep, lastPasswordChange } from '../../redux/accountState';
import { postSecret } from '../../redux/endpoints/account';
import { toastShown } from '../../redux/toast';

const mayHaveWorked = ({ status }) => status === 0 || status >= 500;

/** Changes the password. Where an answer was lost, the server is asked whether the change was made. */
export function useChangePassword(isTemporary, onDone) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  /** The new password of each try that got no answer, by its `clientId`. */
  const unanswered = useRef(new Map());

  async function findMadeChange() {
    const tries = unanswered.current;
    if (!isTemporary) return tries.get(await dispatch(lastPasswordChange()));
    const step = await dispatch(followNextStep());
    if (step === 'password') return undefined;
    // Until two-step is set up the server says no more, and the first try that reached it counted.
    return step ? [...tries.values()][0] : tries.get(await dispatch(lastPasswordChange()));
  }

  return async ({ password, newPassword }) => {
    const clientId = nanoid();
    try {
      onDone(await dispatch(postSecret('/me/password', { password, newPassword, clientId })));
    } catch (problem) {
      if (mayHaveWorked(problem)) unanswered.current.set(clientId, newPassword);
      // The server asks for the present password once the temporary one has been replaced.
      const isOutcomeUnknown = unanswered.current.size > 0 || problem.code === 'password_required';
      const made = isOutcomeUnknown && (await findMadeChange().catch(() => null));
      if (!made) throw problem;
      if (!isTemporary) onDone();
      if (made !== newPassword) dispatch(toastShown(t('account.changedEarlier')));
    }
  };
}
