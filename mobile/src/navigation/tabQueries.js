import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useHasPainted } from '../hooks/useHasPainted';
import { api } from '../redux/api';
import { selectIsLive } from '../redux/connection';
import '../redux/endpoints/customers';
import '../redux/endpoints/orders';
import { selectHasSaved } from '../redux/storage/savedQueries';

const FIRST_SHOWN = {
  Contacts: { customers: {}, customerCount: undefined },
  Orders: { orders: {}, orderSums: {} },
  Board: { board: 'month' },
};

const ask = (name, argument) => api.util.prefetch(name, argument, {});

/** Starts a tab's queries before it is drawn, so that its first render has their saved answers. */
export const askForTab = (tab) => (dispatch) => {
  for (const query of Object.entries(FIRST_SHOWN[tab] ?? {})) dispatch(ask(...query));
};

function fetchUnsaved(dispatch, getState) {
  for (const [name, argument] of Object.values(FIRST_SHOWN).flatMap(Object.entries))
    if (!selectHasSaved(getState(), name)) dispatch(ask(name, argument));
}

/** Fetches what the other tabs open with, unless the device has an earlier answer to show. */
export function useTabsFetched() {
  const dispatch = useDispatch();
  const isLive = useSelector(selectIsLive);
  const isDue = useHasPainted() && isLive;
  useEffect(() => {
    if (isDue) dispatch(fetchUnsaved);
  }, [isDue, dispatch]);
}
