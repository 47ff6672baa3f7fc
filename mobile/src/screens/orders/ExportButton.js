import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { mayExportOrders } from '../../../../rules/permissions.js';
import Button from '../../components/Button';
import { selectMe } from '../../redux/session';
import ExportSheet from './ExportSheet';

export default function ExportButton({ filters }) {
  const { t } = useTranslation();
  const me = useSelector(selectMe);
  const [isOpen, setIsOpen] = useState(false);
  if (!me || !mayExportOrders(me)) return null;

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
