import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { channelLimits } from '../../../../../rules/channels.js';
import { colors, radius } from '../../../theme/tokens';
import BubbleCard from '../BubbleCard';
import { kindIcons } from '../kinds';
import { fileSize } from '../media/fileSize';
import WordsForm from './WordsForm';

/** A picked file before it goes, with its caption. */
export default function FileDraft({ file, channel, ...form }) {
  const { t } = useTranslation();
  const { captionLength, label } = channelLimits[channel];
  const isPhoto = Boolean(file.width);

  return (
    <WordsForm
      {...form}
      hasFile
      channel={channel}
      label={t('attach.caption')}
      hint={captionLength === 0 ? t('attach.captionApart', { channel: label }) : null}
      sendLabel={t(isPhoto ? 'attach.sendPhoto' : 'attach.sendFile')}
    >
      <View style={styles.preview}>
        {isPhoto ? (
          <Image
            accessible
            accessibilityLabel={file.name}
            source={{ uri: file.uri }}
            contentFit="contain"
            style={styles.photo}
          />
        ) : (
          <BubbleCard icon={kindIcons.file} title={file.name} detail={fileSize(file.size)} />
        )}
      </View>
    </WordsForm>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: radius.search, backgroundColor: colors.page },
  photo: { height: 220 },
});
