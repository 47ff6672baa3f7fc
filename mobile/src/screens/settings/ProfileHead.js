import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { useTexts } from '../../i18n/texts';
import { selectMe, selectOrganization } from '../../redux/session';
import { space } from '../../theme/tokens';

export default function ProfileHead() {
  const { t } = useTexts();
  const me = useSelector(selectMe);
  const organization = useSelector(selectOrganization);
  if (!me) return null;

  return (
    <View style={styles.head}>
      <Avatar name={me.displayName} photo={me.avatarUrl} size={96} ring />
      <AppText variant="heading" centered style={styles.name}>
        {me.displayName}
      </AppText>
      <AppText variant="small" color="accent" centered>
        {me.email}
      </AppText>
      <AppText variant="small" color="muted" centered>
        {`${t(`account.roles.${me.role}`)} · ${organization.name}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' }, name: { marginTop: space.sm } });
