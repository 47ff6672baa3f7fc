import audit from './audit';
import channels from './channels';
import customers from './customers';
import entry from './entry';
import organization from './organization';
import team from './team';

export default { ...audit, ...channels, ...customers, ...entry, ...organization, ...team };
