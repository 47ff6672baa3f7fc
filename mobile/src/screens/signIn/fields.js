import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import TextField from '../../components/TextField';
import { useTexts } from '../../i18n/texts';

export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export function PasswordField({ isNew, ...field }) {
  const autoComplete = isNew ? 'new-password' : 'current-password';
  return (
    <TextField
      {...VERBATIM}
      name="password"
      icon={Lock}
      secret
      autoComplete={autoComplete}
      {...field}
    />
  );
}

export function CodeField({ isRecovery, ...field }) {
  const { t } = useTexts();
  return (
    <TextField
      {...VERBATIM}
      name="code"
      icon={KeyRound}
      label={t(isRecovery ? 'twoStep.recoveryCode' : 'twoStep.code')}
      inputMode={isRecovery ? 'text' : 'numeric'}
      autoComplete="one-time-code"
      {...field}
    />
  );
}
