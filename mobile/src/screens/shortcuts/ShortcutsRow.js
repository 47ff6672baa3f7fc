import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import Row from '../../components/Row';
import { useIsWide } from '../../hooks/useIsWide';
import { useTexts } from '../../i18n/texts';
import ShortcutsSheet from './ShortcutsSheet';
import { hasShortcuts } from './useShortcuts';

export default function ShortcutsRow() {
  const { t } = useTexts();
  const [isOpen, setIsOpen] = useState(false);
  if (!useIsWide() || !hasShortcuts) return null;
  return (
    <>
      <Row opens icon={Keyboard} label={t('shortcuts.title')} onPress={() => setIsOpen(true)} />
      {isOpen ? <ShortcutsSheet onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
