import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useHasPainted } from '../hooks/useHasPainted';
import { api } from '../redux/api';
import { selectIsLive } from '../redux/connection';
import '../redux/endpoints/customers';
import '../redux/endpoints/orders';
import { selectHasSaved } from '../redux/storage/savedQueries';

const FIRST_SHOWN = {
  customers: {},
  customerCount: undefined,
  orders: {},
  orderSums: {},
  board: 'month',
};

const fetchUnsaved = (dispatch, getState) => {
  for (const [name, argument] of Object.entries(FIRST_SHOWN))
    if (!selectHasSaved(getState(), name)) dispatch(api.util.prefetch(name, argument, {}));
};

/** Fetches what the other tabs open with, unless the device has an earlier answer to show. */
export function useTabsFetched() {
  const dispatch = useDispatch();
  const isLive = useSelector(selectIsLive);
  const isDue = useHasPainted() && isLive;
  useEffect(() => {
    if (isDue) dispatch(fetchUnsaved);
  }, [isDue, dispatch]);
}
