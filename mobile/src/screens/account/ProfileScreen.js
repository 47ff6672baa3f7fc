import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { profileForm } from '../../../../rules/signIn.js';
import Editor from '../../components/Editor';
import TextField from '../../components/TextField';
import { useSaving } from '../../hooks/useSaving';
import { changeProfile } from '../../redux/endpoints/account';
import { selectMe } from '../../redux/session';
import PhotoChooser from './PhotoChooser';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const me = useSelector(selectMe);
  const form = useForm({
    resolver: zodResolver(profileForm),
    defaultValues: { displayName: me?.displayName },
  });
  const saving = useSaving(form, {
    save: (data) => dispatch(changeProfile({ method: 'PATCH', url: '/me', data })),
    savedText: t('account.saved'),
    onSaved: () => navigation.goBack(),
  });
  if (!me) return null;

  return (
    <Editor title={t('account.profile')} saving={saving}>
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
    </Editor>
  );
}
