import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onSignInNews } from '../device/signInNews';
import { selectUnfinishedSignOuts } from '../redux/session';
import { finishSignOuts, followOtherTab } from '../redux/signingIn';

const RETRY_MS = 5000;

/** Follows the other tabs in and out, and finishes the sign-outs that were made offline. */
export function useSignInUpkeep() {
  const dispatch = useDispatch();
  const hasUnfinished = useSelector((state) => selectUnfinishedSignOuts(state).length > 0);

  useEffect(() => onSignInNews((news) => dispatch(followOtherTab(news))), [dispatch]);

  useEffect(() => {
    if (!hasUnfinished) return undefined;
    const timer = setInterval(() => dispatch(finishSignOuts()), RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnfinished, dispatch]);
}
