import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import Pill from '../../components/Pill';
import { useTexts } from '../../i18n/texts';
import { toastShown } from '../../redux/toast';
import { space } from '../../theme/tokens';
import { sourceName } from '../contacts/sourceName';

function CustomerHead({ customer: { name, phoneE164, source } }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const call = () =>
    Linking.openURL(`tel:${phoneE164}`).catch(() => dispatch(toastShown(t('customer.cannotCall'))));

  return (
    <View style={styles.head}>
      <Avatar name={name} size={80} ring />
      <AppText
        role="heading"
        aria-level={2}
        variant="title"
        centered
        selectable
        style={styles.name}
      >
        {name}
      </AppText>
      {phoneE164 ? (
        <Button
          kind="link"
          icon={Phone}
          label={phoneE164}
          aria-label={t('customer.call', { phone: phoneE164 })}
          onPress={call}
        />
      ) : (
        <AppText color="muted" style={styles.noPhone}>
          {t('customer.noPhone')}
        </AppText>
      )}
      <Pill label={sourceName(t, source)} />
    </View>
  );
}

export default memo(CustomerHead);

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  name: { marginTop: space.sm },
  noPhone: { marginBottom: space.sm },
});
