import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import { SwitchRow } from '../../src/components/Row';
import InlineError from '../../src/components/shared/InlineError';
import Sheet from '../../src/components/Sheet';
import { useTexts } from '../../src/i18n/texts';
import { toastShown } from '../../src/redux/toast';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';

export default function EraseSheet({ customer: { id, name }, detail, onClose }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { run, isBusy, error } = useAdminAction();
  const [isSure, setIsSure] = useState(false);

  async function erase() {
    if (!(await run({ url: `/admin/customers/${id}/erase` }))) return;
    dispatch(toastShown(t('erasing.done')));
    onClose();
  }

  return (
    <Sheet
      title={t('erasing.question', { name })}
      onClose={onClose}
      footer={
        <>
          <InlineError error={error} />
          <Button
            kind="danger"
            label={t('erasing.erase')}
            disabled={!isSure}
            busy={isBusy}
            onPress={erase}
          />
        </>
      }
    >
      <View style={layout.padded}>
        <AppText variant="name">{detail}</AppText>
        <AppText color="soft">{t('erasing.goes')}</AppText>
        <AppText color="soft">{t('erasing.stays')}</AppText>
      </View>
      <SwitchRow label={t('erasing.sure')} value={isSure} onChange={setIsSure} />
    </Sheet>
  );
}
