import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsLive } from '../../../redux/connection';
import { fullAddress, renewAddress } from '../../../redux/endpoints/media';
import { useBubble } from '../bubbleContext';

/** Props for an expo-image of an attachment. An address that fails is renewed, once each try. */
export function usePicture(attachment, wantedField) {
  const dispatch = useDispatch();
  const { message } = useBubble();
  const isLive = useSelector(selectIsLive);
  const field = attachment[wantedField] ? wantedField : 'url';
  const existing = attachment[field];
  // A new address from the server, or the connection's return, starts afresh.
  const situation = `${existing} ${isLive}`;
  const [last, setLast] = useState({});
  const { renewed, hasFailed } = last.situation === situation ? last : {};

  function onError() {
    const fail = () => setLast({ situation, hasFailed: true });
    const keep = (address) =>
      address === dispatch(fullAddress(existing))
        ? fail()
        : setLast({ situation, renewed: address });
    if (renewed) fail();
    else dispatch(renewAddress(message.id, attachment, field)).then(keep, fail);
  }

  // Cached by id, so that a picture once seen shows offline and after its address has expired.
  const cacheKey = attachment.id && `${attachment.id}.${field}`;
  return {
    image: { source: { uri: renewed ?? dispatch(fullAddress(existing)), cacheKey }, onError },
    hasFailed,
    retry: () => setLast({}),
  };
}
