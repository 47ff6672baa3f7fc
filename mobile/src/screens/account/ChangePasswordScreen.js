import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import FormScreen from '../../components/FormScreen';
import Header from '../../components/Header';
import { useTexts } from '../../i18n/texts';
import { toastShown } from '../../redux/toast';
import NewPasswordForm from './NewPasswordForm';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTexts();
  const dispatch = useDispatch();

  function onDone() {
    dispatch(toastShown(t('account.passwordChanged')));
    navigation.goBack();
  }

  return (
    <FormScreen header={<Header back title={t('account.changePassword')} />}>
      <NewPasswordForm onDone={onDone} />
      <AppText variant="small" color="muted" centered>
        {t('account.signsOthersOut')}
      </AppText>
    </FormScreen>
  );
}
