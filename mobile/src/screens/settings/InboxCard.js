import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import Zap from 'lucide-react-native/icons/zap';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { mayManageInbox } from '../../../../rules/permissions.js';
import Card from '../../components/Card';
import Row, { SwitchRow } from '../../components/Row';
import { useToastOnError } from '../../hooks/useToastOnError';
import { useTexts } from '../../i18n/texts';
import { selectIsOffline } from '../../redux/connection';
import { useSetAwayMutation } from '../../redux/endpoints/agents';
import {
  useInboxSettingsQuery,
  useSaveInboxSettingsMutation,
} from '../../redux/endpoints/inboxSettings';
import { selectMe } from '../../redux/session';
import ShortcutsRow from '../shortcuts/ShortcutsRow';
import ReassignSheet from './ReassignSheet';
import TeamAwaySheet from './TeamAwaySheet';
import TurnsSheet from './TurnsSheet';

function LeadRows({ isOffline }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const toastOnError = useToastOnError();
  const { data: settings } = useInboxSettingsQuery();
  const [saveSettings] = useSaveInboxSettingsMutation();
  const [isSettingAway, setIsSettingAway] = useState(false);
  const [isReassigning, setIsReassigning] = useState(false);
  const [isChoosingTurns, setIsChoosingTurns] = useState(false);

  return (
    <>
      <SwitchRow
        icon={Repeat}
        label={t('teamwork.roundRobin')}
        detail={t('teamwork.roundRobinMeaning')}
        value={settings?.roundRobin ?? false}
        disabled={isOffline || !settings}
        onChange={(roundRobin) => toastOnError(saveSettings({ roundRobin }))}
      />
      {settings?.roundRobin ? (
        <Row
          opens
          icon={Users}
          label={t('hours.turns')}
          disabled={isOffline}
          onPress={() => setIsChoosingTurns(true)}
        />
      ) : null}
      {isChoosingTurns ? <TurnsSheet onClose={() => setIsChoosingTurns(false)} /> : null}
      <Row
        opens
        icon={Clock}
        label={t('hours.title')}
        detail={t('hours.meaning')}
        onPress={() => navigation.navigate('OpeningHours')}
      />
      <Row
        opens
        icon={Zap}
        label={t('savedReplies.title')}
        onPress={() => navigation.navigate('SavedReplies')}
      />
      <Row
        opens
        icon={Tag}
        label={t('labels.title')}
        onPress={() => navigation.navigate('Labels')}
      />
      <Row
        opens
        icon={Moon}
        label={t('teamwork.whoIsAway')}
        disabled={isOffline}
        onPress={() => setIsSettingAway(true)}
      />
      {isSettingAway ? <TeamAwaySheet onClose={() => setIsSettingAway(false)} /> : null}
      <Row
        opens
        icon={ArrowRightLeft}
        label={t('teamwork.reassign')}
        disabled={isOffline}
        onPress={() => setIsReassigning(true)}
      />
      {isReassigning ? <ReassignSheet onClose={() => setIsReassigning(false)} /> : null}
    </>
  );
}

/** The Away switch, and for a lead how the team's inbox is run. */
export default function InboxCard() {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const isOffline = useSelector(selectIsOffline);
  const toastOnError = useToastOnError();
  const [setAway] = useSetAwayMutation();
  if (!me) return null;

  return (
    <Card title={t('teamwork.title')}>
      <SwitchRow
        icon={Moon}
        label={t('teamwork.away')}
        detail={t('teamwork.awayMeaning')}
        value={me.away}
        disabled={isOffline}
        onChange={(away) => toastOnError(setAway(away))}
      />
      {mayManageInbox(me) ? <LeadRows isOffline={isOffline} /> : null}
      <ShortcutsRow />
    </Card>
  );
}
