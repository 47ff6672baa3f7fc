import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { ChipBar, ChipChoice } from '../../components/Chips';
import Header from '../../components/Header';
import Pair from '../../components/Pair';
import { useTexts } from '../../i18n/texts';
import { useCustomerCountQuery } from '../../redux/endpoints/customers';
import { DealList, TaskList } from '../followUps/FollowUpLists';
import ListScreen from '../panes/ListScreen';
import CustomerList from './CustomerList';

const LISTS = { customers: CustomerList, tasks: TaskList, deals: DealList };

export default function ContactsScreen() {
  const { t } = useTexts();
  const count = useCustomerCountQuery().data?.count;
  const [shown, setShown] = useState('customers');
  const options = Object.keys(LISTS).map((value) => ({
    value,
    label: t(`contacts.lists.${value}`),
  }));
  const List = LISTS[shown];

  return (
    <ListScreen icon={Users} prompt={t('panes.chooseCustomer')}>
      <Pair>
        <Header
          title={t('tabs.Contacts')}
          subtitle={count ? t('contacts.count', { count }) : ' '}
        />
        <ChipBar>
          <ChipChoice
            label={t('contacts.list')}
            options={options}
            value={shown}
            onChange={setShown}
          />
        </ChipBar>
      </Pair>
      <List />
    </ListScreen>
  );
}
