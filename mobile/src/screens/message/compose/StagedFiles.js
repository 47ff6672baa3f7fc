import { StyleSheet } from 'react-native';
import { channelLimits } from '../../../../../rules/channels.js';
import AppText from '../../../components/AppText';
import { useTexts } from '../../../i18n/texts';
import { colors, radius, space } from '../../../theme/tokens';
import FileTray from './FileTray';

/** Above the reply being typed: the files that it will take, or the place to drop some. */
export default function StagedFiles({ staged, channel, hasCaption, isDropping }) {
  const { t } = useTexts();
  const { captionLength, label } = channelLimits[channel];
  const hasFiles = staged.files.length > 0;

  return (
    <>
      {isDropping || staged.isAdding ? (
        <AppText role="status" variant="label" color="accent" centered style={styles.drop}>
          {t(isDropping ? 'staged.drop' : 'staged.adding')}
        </AppText>
      ) : null}
      {hasFiles ? (
        <FileTray files={staged.files} label={t('staged.title')} onChange={staged.set} />
      ) : null}
      {hasFiles && hasCaption && captionLength === 0 ? (
        <AppText variant="caption" color="muted" style={styles.hint}>
          {t('attach.captionApart', { channel: label })}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  drop: {
    marginBottom: space.sm,
    padding: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.field,
  },
  hint: { marginBottom: space.xs, paddingHorizontal: space.sm },
});
