import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { mayExportOrders } from '../../../../rules/permissions.js';
import Button from '../../components/Button';
import { useMay } from '../../hooks/useMay';
import { useTexts } from '../../i18n/texts';
import ExportSheet from './ExportSheet';

export default function ExportButton({ filters }) {
  const { t } = useTexts();
  const isAllowed = useMay(mayExportOrders);
  const [isOpen, setIsOpen] = useState(false);
  if (!isAllowed) return null;

  return (
    <>
      <Button
        kind="link"
        icon={Download}
        label={t('courier.export')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <ExportSheet filters={filters} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
