import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { passwordForm } from '../../../../rules/signIn.js';
import CredentialsForm from '../../components/CredentialsForm';
import InlineError from '../../components/shared/InlineError';
import OnlineButton from '../../components/shared/OnlineButton';
import Sheet from '../../components/Sheet';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useTexts } from '../../i18n/texts';
import { selectEmail } from '../../redux/session';
import { space } from '../../theme/tokens';
import { PasswordField } from '../signIn/fields';

/** Asks for the password, gives it to the thunk that `post` makes and hands the answer to `onDone`. */
export default function PasswordSheet({ title, post, onDone, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const email = useSelector(selectEmail);
  const form = useForm({ resolver: zodResolver(passwordForm), defaultValues: { password: '' } });
  const { submit, error, isBusy } = useFormSubmit(form, async (values) =>
    onDone(await dispatch(post(values))),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.form}>
        <CredentialsForm username={email} onSubmit={submit}>
          <PasswordField
            autoFocus
            control={form.control}
            label={t('twoStep.confirmPassword')}
            onSubmitEditing={submit}
          />
          <InlineError error={error} />
          <OnlineButton label={t('signIn.continue')} busy={isBusy} onPress={submit} />
        </CredentialsForm>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, padding: space.lg } });
