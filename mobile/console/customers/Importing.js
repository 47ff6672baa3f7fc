import { getDocumentAsync } from 'expo-document-picker';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { View } from 'react-native';
import { contactSources } from '../../../rules/customers.js';
import { MAX_IMPORT_BYTES } from '../../../rules/spreadsheets.js';
import AppText from '../../src/components/AppText';
import Banner from '../../src/components/Banner';
import Button from '../../src/components/Button';
import Card from '../../src/components/Card';
import { ChipChoice } from '../../src/components/Chips';
import Field from '../../src/components/Field';
import InlineError from '../../src/components/shared/InlineError';
import { useTexts } from '../../src/i18n/texts';
import { sourceName } from '../../src/screens/contacts/sourceName';
import { useAdminAction } from '../parts/AdminCalls';
import { layout } from '../parts/layout';
import ImportPreview from './ImportPreview';

const TOO_LARGE = { code: 'sheet_too_large', limit: MAX_IMPORT_BYTES / 2 ** 20 };

/** A file is sent twice: once to see what it would do, and again, if that is agreed, to do it. */
export default function Importing() {
  const { t } = useTexts();
  const { run, isBusy, error, clearError } = useAdminAction();
  const [{ file, preview, outcome, refusal }, setProgress] = useState({});
  const [source, setSource] = useState('phone_call');

  const send = (data, dryRun) =>
    run({
      url: '/admin/customers/import',
      params: { dryRun, source },
      headers: { 'Content-Type': 'application/octet-stream' },
      data,
    });

  async function choose() {
    const chosen = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!chosen) return;
    clearError();
    const isTooLarge = chosen.size > MAX_IMPORT_BYTES;
    setProgress({ refusal: isTooLarge && TOO_LARGE });
    if (isTooLarge) return;
    // Read now, so that what is stored is what was shown, even if the file is saved again.
    const read = { name: chosen.name, bytes: await chosen.arrayBuffer() };
    setProgress({ file: read, preview: await send(read.bytes, true) });
  }

  async function store() {
    const stored = await send(file.bytes, false);
    if (stored) setProgress({ outcome: stored });
  }

  const countsOf = ({ added, existing, refused }) => ({ added, existing, refused: refused.length });
  return (
    <Card title={t('importing.title')} style={layout.padded}>
      <AppText variant="small" color="soft">
        {t('importing.about')}
      </AppText>
      {outcome ? <Banner tone="green" text={t('importing.done', countsOf(outcome))} /> : null}
      {preview ? (
        <>
          <Banner
            tone="cyan"
            text={t('importing.would', { ...countsOf(preview), name: file.name })}
          />
          <ImportPreview {...preview} />
          <Field label={t('importing.source')}>
            <ChipChoice
              wrap
              label={t('importing.source')}
              options={contactSources.map((value) => ({ value, label: sourceName(t, value) }))}
              value={source}
              onChange={setSource}
            />
          </Field>
        </>
      ) : null}
      <InlineError error={refusal || error} />
      <View style={layout.wrapped}>
        {preview ? (
          <Button compact label={t('importing.store')} busy={isBusy} onPress={store} />
        ) : null}
        <Button
          compact
          kind="plain"
          icon={Upload}
          label={t(preview ? 'importing.another' : 'importing.choose')}
          busy={isBusy && !preview}
          disabled={isBusy}
          onPress={choose}
        />
      </View>
    </Card>
  );
}
