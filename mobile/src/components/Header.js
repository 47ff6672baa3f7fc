import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsShort } from '../hooks/useIsShort';
import { useTexts } from '../i18n/texts';
import { sizes, space } from '../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import { usePaneAround } from './paneContext';

// Under this, a large title leaves no room for its actions.
const LARGE_TITLE_WIDTH = 360;

export function BackButton() {
  const { t } = useTexts();
  const navigation = useNavigation();
  if (usePaneAround()?.canGoBack === false) return <View style={styles.actions} />;
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      color="text"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A tab's large title, or with `back` a pushed screen's centred one. Children are its actions. */
export default function Header({ title, subtitle, back, children }) {
  const { width, fontScale } = useWindowDimensions();
  const isShort = useIsShort();
  const isCramped = isShort || width / fontScale < LARGE_TITLE_WIDTH;
  return (
    <View
      style={[
        styles.bar,
        isCramped && styles.cramped,
        isShort && styles.low,
        back && styles.pushed,
      ]}
    >
      {back ? <BackButton /> : null}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={back || isCramped ? 'title' : 'display'}
          centered={back}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="muted" centered={back} numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  cramped: { paddingRight: space.xs },
  low: { paddingVertical: space.xs },
  pushed: { paddingHorizontal: space.xs },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.target },
});
