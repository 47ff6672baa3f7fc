import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { channelLimits, MB } from '../../../../../rules/channels.js';
import InlineError from '../../../components/shared/InlineError';
import Row from '../../../components/Row';
import { chooseFiles, choosePhotos, pickingProblem, takePhoto } from '../../../device/picking';
import { useTexts } from '../../../i18n/texts';
import { space } from '../../../theme/tokens';
import { kindIcons } from '../kinds';

const fromCamera = async () => ({ files: [await takePhoto()].filter(Boolean) });

/** What this chat's channel can take besides text. */
export default function AttachChoices({
  conversation: { channel, customer },
  staged,
  onAdded,
  onStep,
}) {
  const { t } = useTexts();
  const { file: files, asksPhone, label } = channelLimits[channel];
  const [{ picker, error }, setState] = useState({});

  async function pickWith(pick) {
    setState({ picker: pick });
    try {
      const { count, refusal } = staged.add(await pick());
      setState({ error: refusal });
      if (count > 0) onAdded();
      else staged.fail(undefined);
    } catch (problem) {
      setState({ error: pickingProblem(problem) });
    }
  }

  const source = (pick, row) => (
    <Row {...row} aria-busy={picker === pick} onPress={() => pickWith(pick)}>
      {picker === pick ? <ActivityIndicator size={18} aria-hidden /> : null}
    </Row>
  );

  return (
    <>
      <InlineError error={error} style={styles.error} />
      {source(fromCamera, { icon: Camera, label: t('attach.camera') })}
      {source(choosePhotos, { icon: kindIcons.photo, label: t('attach.library') })}
      {files ? (
        source(chooseFiles, {
          icon: kindIcons.file,
          label: t('attach.chooseFile'),
          detail: t(files.types ? 'attach.someFiles' : 'attach.anyFile', {
            megabytes: files.bytes / MB,
          }),
        })
      ) : (
        <Row
          icon={kindIcons.file}
          label={t('attach.noFile')}
          detail={t('attach.noFiles', { channel: label })}
        />
      )}
      {asksPhone && !customer.phoneE164 ? (
        <Row
          opens
          icon={kindIcons.phoneRequest}
          label={t('attach.askPhone')}
          onPress={() => onStep('askPhone')}
        />
      ) : null}
      {channel === 'whatsapp' ? (
        <Row
          opens
          icon={kindIcons.template}
          label={t('attach.template')}
          onPress={() => onStep('template')}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: space.lg, marginBottom: space.xs } });
