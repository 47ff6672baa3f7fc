import { useSelector } from 'react-redux';
import { selectLabelsQuery } from '../redux/endpoints/labels';

/** Some of the labels, which `useTeamLists` keeps loaded. */
export const useLabels = (ids) =>
  useSelector((state) => selectLabelsQuery(state).data)?.filter(({ id }) => ids.includes(id)) ?? [];
