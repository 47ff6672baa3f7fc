import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { useDispatch } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ListCard from '../../components/ListCard';
import PagedList from '../../components/PagedList';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useAgent } from '../../hooks/useAgent';
import { useToastOnError } from '../../hooks/useToastOnError';
import { shortMoment } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { useMarkAllSeenMutation } from '../../redux/endpoints/forYou';
import { filtersChanged, FIRST_FILTERS } from '../../redux/inboxFilters';
import { useForYou } from './useForYou';

const ICONS = { mention: AtSign, handover: ArrowRightLeft, notSent: CircleAlert, task: ListTodo };

function Item({ item, navigation }) {
  const { t } = useTexts();
  const { kind, text, customer, conversationId, isNew } = item;
  const actor = useAgent(item.byId)?.displayName ?? t('history.colleague');
  const open = () =>
    conversationId
      ? navigation.navigate('Conversation', { conversationId })
      : navigation.navigate('Customer', { customerId: customer.id });

  return (
    <ListCard highlighted={isNew}>
      <Row
        icon={ICONS[kind]}
        label={t(`forYou.kinds.${kind}`, { actor, name: customer.name })}
        detail={[text, shortMoment(item.at)].filter(Boolean).join(' · ')}
        onPress={open}
      >
        {isNew ? <Pill tone="cyan" label={t(`forYou.states.${kind}`)} /> : null}
      </Row>
    </ListCard>
  );
}

// One message can be the subject of several kinds of item.
const idOf = ({ kind, id }) => `${kind} ${id}`;

export default function ForYouScreen({ navigation }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const toastOnError = useToastOnError();
  const { query, lateCount } = useForYou();
  const [markAllSeen] = useMarkAllSeenMutation();
  const items = query.data?.items ?? [];
  const hasUnseen = items.some(
    ({ kind, isNew }) => isNew && ['mention', 'handover'].includes(kind),
  );

  function showLate() {
    dispatch(filtersChanged({ ...FIRST_FILTERS, needs: 'late' }));
    navigation.popTo('Tabs', { screen: 'Inbox' });
  }

  return (
    <Screen>
      <Header back title={t('forYou.title')}>
        {hasUnseen ? (
          <IconButton
            icon={CheckCheck}
            label={t('forYou.markAllSeen')}
            onPress={() => toastOnError(markAllSeen())}
          />
        ) : null}
      </Header>
      {lateCount > 0 ? (
        <ListCard highlighted>
          <Row
            opens
            icon={AlarmClock}
            label={t('forYou.late', { count: lateCount })}
            onPress={showLate}
          />
        </ListCard>
      ) : null}
      <PagedList
        query={query}
        data={items}
        idOf={idOf}
        renderItem={({ item }) => <Item item={item} navigation={navigation} />}
        empty={
          lateCount > 0 ? null : (
            <EmptyState icon={Bell} title={t('forYou.empty')} hint={t('forYou.emptyHint')} />
          )
        }
      />
    </Screen>
  );
}
