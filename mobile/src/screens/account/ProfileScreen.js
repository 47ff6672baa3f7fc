import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { profileForm } from '../../../../rules/signIn.js';
import RecordForm from '../../components/shared/RecordForm';
import TextField from '../../components/TextField';
import { useSaveRecord } from '../../hooks/useSaveRecord';
import { useTexts } from '../../i18n/texts';
import { changeProfile } from '../../redux/endpoints/account';
import { selectMe } from '../../redux/session';
import PhotoChooser from './PhotoChooser';

export default function ProfileScreen({ navigation }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const me = useSelector(selectMe);
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { displayName: me?.displayName },
  });
  const saving = useSaveRecord(form, {
    save: (data) => dispatch(changeProfile({ method: 'PATCH', url: '/me', data })),
    savedText: t('account.saved'),
    onSaved: () => navigation.goBack(),
  });
  if (!me) return null;

  return (
    <RecordForm title={t('account.profile')} saving={saving}>
      <PhotoChooser me={me} />
      <TextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        hint={t('account.nameHint')}
        icon={User}
        autoComplete="name"
        onSubmitEditing={() => saving.submit()}
      />
    </RecordForm>
  );
}
