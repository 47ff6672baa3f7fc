import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import CopyButton from '../../src/components/shared/CopyButton';
import { useTexts } from '../../src/i18n/texts';
import { layout } from './layout';

/** Something to be typed in elsewhere. */
export default function CopyValue({ label, value }) {
  const { t } = useTexts();
  return (
    <View role="group" aria-label={label} style={layout.wrapped}>
      <View style={layout.filling}>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText selectable variant="name">
          {value}
        </AppText>
      </View>
      <CopyButton label={t('console.copy')} text={value} />
    </View>
  );
}
