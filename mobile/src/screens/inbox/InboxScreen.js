import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { views } from '../../../../rules/conversations.js';
import { ChipBar, ChipChoice } from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import SearchBox from '../../components/SearchBox';
import InboxRow from './InboxRow';
import { useInbox } from './useInbox';

const renderRow = ({ item }) => <InboxRow conversation={item} />;

export default function InboxScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState('all');
  const [search, setSearch] = useState('');
  const { rows, query } = useInbox(view, search);
  const empty =
    view === 'all' && !search
      ? { title: t('inbox.empty'), hint: t('inbox.emptyHint') }
      : { title: t('common.noResults') };

  return (
    <Screen>
      <Header title={t('tabs.Inbox')} />
      <SearchBox label={t('inbox.search')} value={search} onChange={setSearch} />
      <ChipBar>
        <ChipChoice
          options={views.map((value) => ({ value, label: t(`inbox.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </ChipBar>
      <PagedList
        query={query}
        data={rows}
        renderItem={renderRow}
        empty={<EmptyState icon={Inbox} {...empty} />}
      />
    </Screen>
  );
}
