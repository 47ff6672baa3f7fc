import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import Button from '../../src/components/Button';
import Field from '../../src/components/Field';
import Pill from '../../src/components/Pill';
import { errorMessage } from '../../src/i18n';
import { useTexts } from '../../src/i18n/texts';
import { layout } from '../parts/layout';

const AT_A_TIME = 50;

function Rows({ title, rows, color }) {
  const { t } = useTexts();
  const [shown, setShown] = useState(AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <Field label={title}>
      {rows.slice(0, shown).map((problem) => (
        <AppText key={problem.row} variant="small" color={color}>
          {t('importing.row', { row: problem.row, cause: errorMessage(t, problem) })}
        </AppText>
      ))}
      {rows.length > shown ? (
        <Button
          kind="link"
          label={t('importing.more', { left: rows.length - shown })}
          onPress={() => setShown(shown * 2)}
        />
      ) : null}
    </Field>
  );
}

/** How a file was understood, before anything of it is stored. */
export default function ImportPreview({ columns, preview, refused, doubtful }) {
  const { t } = useTexts();
  return (
    <>
      <Field label={t('importing.columns')}>
        <View style={layout.wrapped}>
          {columns.map(({ header, field }, at) => (
            <Pill
              key={at}
              tone={field ? 'green' : 'grey'}
              label={`${header}: ${t(`importing.fields.${field ?? 'unused'}`)}`}
            />
          ))}
        </View>
      </Field>
      {preview.length > 0 ? (
        <Field label={t('importing.first')}>
          {preview.map(({ name, phoneE164, address }) => (
            <AppText key={phoneE164} variant="small">
              {[name, phoneE164, address].filter(Boolean).join(' · ')}
            </AppText>
          ))}
        </Field>
      ) : null}
      <Rows title={t('importing.refused')} rows={refused} color="warning" />
      <Rows title={t('importing.doubtful')} rows={doubtful} color="soft" />
    </>
  );
}
