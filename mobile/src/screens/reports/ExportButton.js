import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { sheetTypes } from '../../../../rules/spreadsheets.js';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import { saveFile } from '../../device/saveFile';
import { errorMessage } from '../../i18n';
import { useTexts } from '../../i18n/texts';
import { fetchReportSheet } from '../../redux/endpoints/reports';
import { toastShown } from '../../redux/toast';

export default function ExportButton({ wanted }) {
  const { t, i18n } = useTexts();
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);

  async function save(format) {
    setIsChoosing(false);
    try {
      const bytes = await dispatch(
        fetchReportSheet({ ...wanted, format, language: i18n.language }),
      );
      const name = `report-${wanted.from}-${wanted.to}.${format}`;
      await saveFile({ name, mimeType: sheetTypes[format], bytes });
    } catch (problem) {
      dispatch(toastShown(errorMessage(t, problem)));
    }
  }

  return (
    <>
      <IconButton icon={Download} label={t('reports.export')} onPress={() => setIsChoosing(true)} />
      {isChoosing ? (
        <Sheet title={t('reports.export')} onClose={() => setIsChoosing(false)}>
          {['xlsx', 'csv'].map((format) => (
            <Row
              key={format}
              icon={Download}
              label={t(`reports.formats.${format}`)}
              onPress={() => save(format)}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
