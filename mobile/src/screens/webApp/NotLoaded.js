import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../components/Header';
import EmptyState from '../../components/EmptyState';
import SkeletonRows from '../../components/SkeletonRows';
import { useTexts } from '../../i18n/texts';
import { colors, space } from '../../theme/tokens';
import UpdateNotice from './UpdateNotice';

/** In place of a screen whose code has not arrived. After a new release, only Update can bring it. */
export default function NotLoaded({ hasFailed }) {
  const { t } = useTexts();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const isPushed = navigation.getState().type === 'stack' && navigation.canGoBack();

  return (
    <ScrollView style={styles.page} contentContainerStyle={{ paddingTop: top }}>
      {isPushed ? (
        <View style={styles.back}>
          <BackButton />
        </View>
      ) : null}
      {hasFailed ? (
        <>
          <EmptyState
            role="alert"
            icon={CloudOff}
            title={t('webApp.notLoaded')}
            hint={t('webApp.notLoadedHint')}
          />
          <UpdateNotice style={styles.notice} />
        </>
      ) : (
        <SkeletonRows />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  back: { alignItems: 'flex-start', paddingHorizontal: space.xs, paddingVertical: space.sm },
  notice: { marginHorizontal: space.lg },
});
