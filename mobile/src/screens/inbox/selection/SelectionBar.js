import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Tappable from '../../../components/Tappable';
import { useTexts } from '../../../i18n/texts';
import { selectIsOffline } from '../../../redux/connection';
import { colors, radius, space } from '../../../theme/tokens';

const ICONS = { assign: UserRound, label: Tag, snooze: AlarmClock, close: CheckCheck };

/** Stands in place of the Inbox's title and search, at their height, so that no row moves. */
export default function SelectionBar({ count, isBusy, onAction, onSelectAll, onEnd }) {
  const { t } = useTexts();
  const isOffline = useSelector(selectIsOffline);

  return (
    <>
      <View style={styles.top}>
        <IconButton icon={X} label={t('selection.end')} onPress={onEnd} />
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.count}>
          {t('selection.count', { amount: count })}
        </AppText>
        <Button kind="link" label={t('selection.all')} onPress={onSelectAll} />
      </View>
      <View style={styles.actions}>
        {Object.entries(ICONS).map(([action, icon]) => (
          <Tappable
            key={action}
            aria-busy={isBusy}
            disabled={count === 0 || isBusy || isOffline}
            onPress={() => onAction(action)}
            style={styles.action}
          >
            <Icon of={icon} size={18} color="accent" />
            <AppText variant="tiny" numberOfLines={1}>
              {t(`selection.actions.${action}`)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  count: { flex: 1 },
  actions: {
    flexDirection: 'row',
    minHeight: 48,
    marginHorizontal: space.lg,
    borderRadius: radius.search,
    backgroundColor: colors.card,
  },
  action: { flex: 1, alignItems: 'center' },
});
