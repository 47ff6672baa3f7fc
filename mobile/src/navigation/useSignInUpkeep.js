import { useEffect } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { onSignInNews } from '../device/signInNews';
import { checkTwoStep } from '../redux/accountState';
import { selectIsLive } from '../redux/connection';
import { selectAreCodesOwed, selectMe, selectUnfinishedSignOuts } from '../redux/session';
import { checkSignIn, finishSignOuts, followOtherTab } from '../redux/signIn';
import { openScreen } from './wantedScreen';

const RETRY_MS = 5000;

/** Follows the other tabs in and out, and finishes the sign-outs that were made offline. */
export function useSignInUpkeep() {
  const dispatch = useDispatch();
  const hasUnfinished = useSelector((state) => selectUnfinishedSignOuts(state).length > 0);
  const store = useStore();
  const myId = useSelector((state) => selectMe(state)?.id);
  const isLive = useSelector(selectIsLive);

  useEffect(() => onSignInNews((news) => dispatch(followOtherTab(news))), [dispatch]);

  // After a long absence, the event that changed a role or the currency is no longer kept.
  useEffect(() => {
    if (isLive) dispatch(checkSignIn());
  }, [isLive, dispatch]);

  // Recovery codes that never reached the screen are the first thing to see to.
  useEffect(() => {
    if (!myId || !selectAreCodesOwed(store.getState())) return;
    dispatch(checkTwoStep()).then(
      (isOn) => isOn && openScreen('TwoStep'),
      () => {},
    );
  }, [myId, store, dispatch]);

  useEffect(() => {
    if (!hasUnfinished) return undefined;
    const timer = setInterval(() => dispatch(finishSignOuts()), RETRY_MS);
    return () => clearInterval(timer);
  }, [hasUnfinished, dispatch]);
}
