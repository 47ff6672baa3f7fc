import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import { useTexts } from '../../i18n/texts';
import { colors, space } from '../../theme/tokens';

/** The frame of Sign-in and of the steps that follow it. */
export default function EntryPage({ title, subtitle, onBack, children }) {
  const { t } = useTexts();
  return (
    <FormScreen contentStyle={styles.form}>
      <View style={styles.head}>
        <View aria-hidden style={styles.tile}>
          <Image source={require('../../../assets/mark.png')} alt="" style={styles.mark} />
        </View>
        <AppText role="heading" variant="display" centered>
          {title}
        </AppText>
        <AppText variant="small" color="muted" centered>
          {subtitle}
        </AppText>
      </View>
      {children}
      {onBack ? <Button kind="link" label={t('signIn.back')} onPress={onBack} /> : null}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: {
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.xl,
  },
  head: { alignItems: 'center', marginBottom: space.sm },
  tile: {
    marginBottom: space.md,
    padding: space.xl,
    borderRadius: 28,
    backgroundColor: colors.wash,
  },
  mark: { width: 48, height: 48 },
});
