import { useLabelsQuery } from '../redux/endpoints/teamwork';

const onlyData = { selectFromResult: ({ data }) => ({ data }) };

export const useLabels = (ids) =>
  useLabelsQuery(undefined, onlyData).data?.filter(({ id }) => ids.includes(id)) ?? [];
