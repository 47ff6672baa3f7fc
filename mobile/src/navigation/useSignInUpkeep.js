import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onSignInNews } from '../device/signInNews';
import { selectIsLive } from '../redux/connection';
import { selectUnfinishedSignOuts } from '../redux/session';
import { checkSignIn, finishSignOuts, followOtherTab } from '../redux/signIn';

const RETRY_MS = 5000;

/** Follows the other tabs in and out, and finishes the sign-outs that were made offline. */
export function useSignInUpkeep() {
  const dispatch = useDispatch();
  const hasUnfinished = useSelector((state) => selectUnfinishedSignOuts(state).length > 0);
  const isLive = useSelector(selectIsLive);

  useEffect(() => onSignInNews((news) => dispatch(followOtherTab(news))), [dispatch]);

  // After a long absence, the event that changed a role or the currency is no longer kept.
  useEffect(() => {
    if (isLive) dispatch(checkSignIn());
  }, [isLive, dispatch]);

  useEffect(() => {
    if (!hasUnfinished) return undefined;
    const timer = setInterval(() => dispatch(finishSignOuts()), RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnfinished, dispatch]);
}
