import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { openFile } from '../../../device/mediaFiles';
import { renewAddress } from '../../../redux/endpoints/media';
import { useBubble } from '../bubbleContext';

/**
 * Runs `work(getAddress)` on a press. Addresses expire within minutes and the phone's clock may be
 * wrong, so a press always asks for a new one.
 */
export function useWithAddress(attachment, work) {
  const dispatch = useDispatch();
  const { message } = useBubble();
  const [{ isBusy, error }, setState] = useState({});

  async function start() {
    if (isBusy) return;
    setState({ isBusy: true });
    try {
      await work(() => dispatch(renewAddress(message.id, attachment)));
      setState({});
    } catch (problem) {
      // The server's problems have a status; anything else came from the device.
      setState({ error: 'status' in problem ? problem : { code: 'file_not_opened' } });
    }
  }

  return { start, isBusy, error };
}

export const useOpenFile = (attachment) =>
  useWithAddress(attachment, (getAddress) => openFile(attachment, getAddress));
