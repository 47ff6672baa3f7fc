import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { roles } from '../../../rules/signIn.js';
import AppText from '../../src/components/AppText';
import { ChipChoice } from '../../src/components/Chips';
import ConfirmDialog from '../../src/components/ConfirmDialog';
import Row, { SwitchRow } from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import Sheet from '../../src/components/Sheet';
import { useTexts } from '../../src/i18n/texts';
import { toastShown } from '../../src/redux/toast';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';
import DisableSheet from './DisableSheet';

/** By the end of their routes. Each is confirmed first, and offered only where `applies`. */
const ACTIONS = [
  { name: 'unlock', icon: LockOpen, applies: ({ locked }) => locked },
  { name: 'reset-password', icon: KeyRound, applies: () => true },
  { name: 'reset-two-step', icon: ShieldOff, applies: ({ twoStep }) => twoStep },
  { name: 'sign-out', icon: LogOut, applies: ({ devices }) => devices.length > 0 },
  { name: 'enable', icon: UserCheck, applies: ({ disabled }) => disabled },
];

export default function AgentSheet({ agent, team, onPassword, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { run, isBusy, error, clearError } = useAdminAction();
  const [asked, setAsked] = useState(null);
  const name = agent.displayName;
  const act = (action, data) => run({ url: `/admin/agents/${agent.id}/${action}`, data });

  function ask(action) {
    clearError();
    setAsked(action);
  }

  async function confirm() {
    const changed = await act(asked);
    if (!changed) return;
    setAsked(null);
    if (changed.temporaryPassword) onPassword(changed);
    else dispatch(toastShown(t('console.saved')));
  }

  if (asked === 'disable') return <DisableSheet agent={agent} team={team} onClose={onClose} />;
  return (
    <Sheet title={name} onClose={onClose}>
      <View style={layout.padded}>
        <AppText variant="small" color="muted">
          {agent.email} · {t('team.devices', { count: agent.devices.length })}
        </AppText>
        <ChipChoice
          label={t('team.role')}
          options={roles.map((value) => ({ value, label: t(`account.roles.${value}`) }))}
          value={agent.role}
          onChange={(role) => role !== agent.role && act('role', { role })}
        />
        {asked ? null : <InlineError error={error} />}
      </View>
      <SwitchRow
        label={t('team.marks.isAdmin')}
        detail={t('team.adminHint')}
        value={agent.isAdmin}
        onChange={(isAdmin) => act('admin', { isAdmin })}
      />
      {ACTIONS.filter(({ applies }) => applies(agent)).map(({ name: action, icon }) => (
        <Row
          key={action}
          icon={icon}
          label={t(`team.actions.${action}`)}
          onPress={() => ask(action)}
        />
      ))}
      {agent.disabled ? null : (
        <Row danger icon={UserX} label={t('team.actions.disable')} onPress={() => ask('disable')} />
      )}
      {asked ? (
        <ConfirmDialog
          title={t(`team.actions.${asked}`)}
          text={t(`team.effects.${asked}`, { name })}
          confirmLabel={t('console.confirm')}
          busy={isBusy}
          error={error}
          onConfirm={confirm}
          onCancel={() => ask(null)}
        />
      ) : null}
    </Sheet>
  );
}
