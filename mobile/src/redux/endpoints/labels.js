import { api } from '../api';
import { keptList } from './definitions';

export const { useLabelsQuery, useSaveLabelMutation, useDeleteLabelMutation } = api.injectEndpoints(
  {
    endpoints(build) {
      const labels = keptList(build, '/labels', 'label');
      return {
        labels: labels.list,
        saveLabel: labels.save,
        deleteLabel: labels.remove,
      };
    },
  },
);

export const selectLabelsQuery = api.endpoints.labels.select();
