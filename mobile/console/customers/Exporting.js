import Download from 'lucide-react-native/icons/download';
import { View } from 'react-native';
import { sheetTypes } from '../../../rules/spreadsheets.js';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import InlineError from '../../src/components/shared/InlineError';
import { saveFile } from '../../src/device/saveFile';
import { useTexts } from '../../src/i18n/texts';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';

export default function Exporting() {
  const { t } = useTexts();
  const { run, isBusy, error } = useAdminAction();

  async function download(format) {
    const url = '/admin/customers/export';
    const bytes = await run({
      method: 'GET',
      url,
      params: { format },
      responseType: 'arraybuffer',
    });
    if (bytes) await saveFile({ name: `customers.${format}`, mimeType: sheetTypes[format], bytes });
  }

  return (
    <Card title={t('exporting.title')} style={layout.padded}>
      <AppText variant="small" color="soft">
        {t('exporting.about')}
      </AppText>
      <InlineError error={error} />
      <View style={layout.wrapped}>
        {['xlsx', 'csv'].map((format) => (
          <Button
            key={format}
            compact
            kind="plain"
            icon={Download}
            label={t(`exporting.${format}`)}
            disabled={isBusy}
            onPress={() => download(format)}
          />
        ))}
      </View>
    </Card>
  );
}
