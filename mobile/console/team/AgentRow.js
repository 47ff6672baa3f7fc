import { StyleSheet, View } from 'react-native';
import AgentAvatar from '../../src/components/AgentAvatar';
import Pill from '../../src/components/Pill';
import Row from '../../src/components/Row';
import { useIsWide } from '../../src/hooks/useIsWide';
import { useTexts } from '../../src/i18n/texts';
import { space } from '../../src/theme/tokens';

/** The marks that an account can carry, the most pressing first, with their tones. */
const MARKS = [
  ['disabled', 'grey'],
  ['locked', 'rose'],
  ['hasTemporaryPassword', 'orange'],
  ['isAdmin', 'cyan'],
  ['twoStep', 'green'],
];

export default function AgentRow({ agent, onPress }) {
  const { t } = useTexts();
  const isWide = useIsWide();
  const marks = MARKS.filter(([name]) => agent[name]);
  const pills = (
    <View style={styles.marks}>
      {marks.slice(0, isWide && !agent.disabled ? undefined : 1).map(([name, tone]) => (
        <Pill key={name} tone={tone} label={t(`team.marks.${name}`)} />
      ))}
    </View>
  );

  return (
    <Row
      opens
      leading={<AgentAvatar agent={agent} size={40} />}
      label={agent.displayName}
      detail={`${t(`account.roles.${agent.role}`)} · ${agent.email}`}
      under={isWide ? null : pills}
      onPress={onPress}
    >
      {isWide ? pills : null}
    </Row>
  );
}

const styles = StyleSheet.create({ marks: { flexDirection: 'row', gap: space.xs } });
