import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Tappable from '../../../components/Tappable';
import { useTexts } from '../../../i18n/texts';
import { colors, radius, sizes, space } from '../../../theme/tokens';
import { BubbleContext, palettes } from '../bubbleContext';
import { kindIcons } from '../kinds';
import { fileSize } from '../media/fileSize';
import Recording from '../media/Recording';
import { stopPlayback } from '../media/usePlayback';
import { usePicture } from '../media/usePicture';

const TILE = 2 * sizes.target;
const NO_MESSAGE = { message: {}, palette: palettes.in };

function Thumbnail({ file, name }) {
  const { image } = usePicture(file, 'thumbnailUrl');
  return <Image {...image} accessible accessibilityLabel={name} style={styles.face} />;
}

function Tile({ file, onRemove, onEarlier, onLater }) {
  const { t } = useTexts();
  const name = file.name ?? t('message.kinds.file');
  const mover = (icon, label, onPress) => (
    <IconButton
      icon={icon}
      size={18}
      label={t(label, { name })}
      disabled={!onPress}
      onPress={onPress}
    />
  );

  return (
    <View style={styles.tile}>
      {file.width ? (
        <Thumbnail file={file} name={name} />
      ) : (
        <View style={[styles.face, styles.file]}>
          <Icon of={kindIcons.file} size={20} color="accent" />
          <AppText variant="caption" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="soft" numberOfLines={1}>
            {fileSize(file.size)}
          </AppText>
        </View>
      )}
      <Tappable aria-label={t('staged.remove', { name })} onPress={onRemove} style={styles.remove}>
        <View style={styles.disc}>
          <Icon of={X} size={14} color="text" />
        </View>
      </Tappable>
      {onEarlier || onLater ? (
        <View style={styles.line}>
          {mover(ChevronLeft, 'staged.earlier', onEarlier)}
          {mover(ChevronRight, 'staged.later', onLater)}
        </View>
      ) : null}
    </View>
  );
}

function VoiceTile({ file, onRemove }) {
  const { t } = useTexts();
  function discard() {
    stopPlayback();
    onRemove();
  }
  return (
    <View style={[styles.line, styles.voice]}>
      <Recording attachment={file} fileKey={file.key} />
      <IconButton icon={Trash} size={20} label={t('voice.discard')} onPress={discard} />
    </View>
  );
}

/** Photos and files in the order that they will go, each with a `key`, to remove or move. */
export default function FileTray({ files, label, onChange }) {
  const swap = (at, other) =>
    files[other] &&
    (() => onChange(Object.assign([...files], { [at]: files[other], [other]: files[at] })));

  return (
    <BubbleContext value={NO_MESSAGE}>
      <ScrollView
        horizontal
        role="group"
        aria-label={label}
        keyboardShouldPersistTaps="always"
        style={styles.tray}
        contentContainerStyle={styles.tiles}
      >
        {files.map((file, at) => {
          const Part = file.type === 'voice' ? VoiceTile : Tile;
          return (
            <Part
              key={file.key}
              file={file}
              onRemove={() => onChange(files.filter((other) => other !== file))}
              onEarlier={swap(at, at - 1)}
              onLater={swap(at, at + 1)}
            />
          );
        })}
      </ScrollView>
    </BubbleContext>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0, marginBottom: space.sm },
  tiles: { alignItems: 'flex-start', gap: space.sm },
  tile: {
    width: TILE,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.composerField,
  },
  face: { width: TILE, height: TILE, backgroundColor: colors.incoming },
  file: { justifyContent: 'space-between', padding: 6 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  disc: {
    margin: space.xs,
    padding: space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  voice: { borderRadius: radius.bubble, backgroundColor: colors.incoming },
});
