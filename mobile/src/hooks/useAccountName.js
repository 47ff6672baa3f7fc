import { useSelector } from 'react-redux';
import { selectChannelsQuery } from '../redux/endpoints/channels';

/** The name of a chat's account, when the shop has more than one on that channel. */
export const useAccountName = ({ channel, accountId }) =>
  useSelector((state) => {
    const alike = selectChannelsQuery(state).data?.filter(({ kind }) => kind === channel) ?? [];
    return alike.length > 1 ? alike.find(({ id }) => id === accountId)?.name : undefined;
  });
