import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import { useTexts } from '../../i18n/texts';
import { VERBATIM } from './fields';

/** Folded into a link while the phone already knows a server. */
export default function ServerField({ control, known }) {
  const { t } = useTexts();
  const [isOpen, setIsOpen] = useState(!known);
  const { invalid } = useController({ control, name: 'server' }).fieldState;
  if (invalid && !isOpen) setIsOpen(true);

  if (!isOpen) {
    const label = t('signIn.changeServer', { server: known.replace('https://', '') });
    return <Button kind="link" icon={Server} label={label} onPress={() => setIsOpen(true)} />;
  }
  return (
    <TextField
      {...VERBATIM}
      control={control}
      name="server"
      label={t('signIn.server')}
      hint={known ? t('signIn.serverHint') : null}
      placeholder="inbox.example.com"
      icon={Server}
      inputMode="url"
      autoComplete="off"
    />
  );
}
