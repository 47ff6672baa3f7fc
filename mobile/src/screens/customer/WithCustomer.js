import RecordLoader from '../../components/shared/RecordLoader';
import { useCustomerQuery } from '../../redux/endpoints/customers';

export default function WithCustomer({ id, ...screen }) {
  return <RecordLoader {...screen} id={id} query={useCustomerQuery(id)} listedIn="customers" />;
}
