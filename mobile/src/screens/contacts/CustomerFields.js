import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import { contactSources } from '../../../../rules/customers.js';
import ChoiceField from '../../components/ChoiceField';
import TextField from '../../components/TextField';
import { useTexts } from '../../i18n/texts';
import { sourceName } from './sourceName';

export default function CustomerFields({ form: { control, setFocus }, withSource }) {
  const { t } = useTexts();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('customer.name')}
        icon={User}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('customer.phone')}
        hint={t('customer.phoneHint')}
        icon={Phone}
        inputMode="tel"
        autoComplete="off"
      />
      {withSource ? (
        <ChoiceField
          control={control}
          name="source"
          label={t('customer.source')}
          values={contactSources}
          labelOf={(source) => sourceName(t, source)}
        />
      ) : null}
      <TextField
        multiline
        control={control}
        name="address"
        label={t('customer.address')}
        autoComplete="off"
      />
      <TextField multiline control={control} name="notes" label={t('customer.notes')} />
    </>
  );
}
