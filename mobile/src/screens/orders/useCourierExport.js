import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { dayIn } from '../../../../rules/days.js';
import { sheetTypes } from '../../../../rules/spreadsheets.js';
import { printHtml } from '../../device/print';
import { saveFile } from '../../device/saveFile';
import { useMoney } from '../../hooks/useMoney';
import { usePhone } from '../../hooks/usePhone';
import { useTexts } from '../../i18n/texts';
import {
  fetchOrderSheet,
  useMarkDispatchedMutation,
  useOrderBatchQuery,
} from '../../redux/endpoints/orders';
import { selectOrganization } from '../../redux/session';
import { toastShown } from '../../redux/toast';
import { packingSlips } from './packingSlips';

/** The orders that `filters` show, and `run(format, marks)`, which hands them over. */
export function useCourierExport(filters, onDone) {
  const { t, i18n } = useTexts();
  const dispatch = useDispatch();
  const organization = useSelector(selectOrganization);
  const { money } = useMoney();
  const { phone } = usePhone();
  const query = useOrderBatchQuery(filters, { refetchOnMountOrArgChange: true });
  const [mark] = useMarkDispatchedMutation();
  const [running, setRunning] = useState(null);
  const [error, setError] = useState(null);
  const orders = [...(query.currentData?.items ?? [])].reverse();
  const isWhole = !query.currentData?.nextCursor;
  const unmarked = orders.filter((order) => order.status === 'active' && !order.dispatchedAt);

  async function handOver(format) {
    if (format === 'slips')
      return printHtml(packingSlips(orders, { shop: organization.name, t, money, phone }));
    // An order saved since the list came would be in the file and yet not be marked.
    const upTo = Math.max(...orders.map(({ number }) => number));
    const bytes = await dispatch(
      fetchOrderSheet({ ...filters, upTo, format, language: i18n.resolvedLanguage }),
    );
    const name = `orders-${filters.to ?? dayIn(Date.now(), organization.timezone)}.${format}`;
    await saveFile({ name, mimeType: sheetTypes[format], bytes });
    return true;
  }

  async function run(format, marks) {
    setRunning(format);
    setError(null);
    let failure = 'courier.failed';
    try {
      if (!(await handOver(format))) return;
      failure = 'courier.notMarked';
      if (marks && isWhole && unmarked.length > 0) {
        await mark({ ids: unmarked.map(({ id }) => id), dispatched: true }).unwrap();
        dispatch(toastShown(t('courier.marked', { count: unmarked.length })));
      }
      onDone();
    } catch {
      setError({ message: t(failure) });
    } finally {
      setRunning(null);
    }
  }

  return { query, orders, isWhole, unmarkedCount: unmarked.length, run, running, error };
}
