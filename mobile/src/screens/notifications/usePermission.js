import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { pushGateway } from '../../push/pushGateway';
import { pushDeviceChanged, selectPushDevice } from '../../redux/pushDevice';
import { useFromSystem } from './useFromSystem';

/** The system's permission for notifications, null until it is known, and how to ask for it. */
export function usePermission() {
  const dispatch = useDispatch();
  const [permission, readAgain] = useFromSystem(pushGateway.permission);
  const wasAsked = useSelector((state) => selectPushDevice(state).wasAsked);

  // It may have been asked on another screen.
  useEffect(() => {
    if (wasAsked) readAgain();
  }, [wasAsked, readAgain]);

  async function ask() {
    await pushGateway.askPermission();
    dispatch(pushDeviceChanged({ wasAsked: true }));
    await readAgain();
  }

  return [permission, ask];
}
