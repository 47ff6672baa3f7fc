import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import Tappable from '../../components/Tappable';
import { dayName } from '../../i18n/dates';
import { useTexts } from '../../i18n/texts';
import { rowsOf } from '../../redux/cachedLists';
import { useChatFilesInfiniteQuery } from '../../redux/endpoints/search';
import { messageWanted } from '../../redux/wantedMessage';
import { colors, radius, space } from '../../theme/tokens';
import { filesOf } from '../message/albums';
import { BubbleContext, palettes } from '../message/bubbleContext';
import { kindIcons } from '../message/kinds';
import Attachment from '../message/media/Attachment';
import MediaHost from '../message/media/MediaHost';
import Picture from '../message/media/Picture';
import MorePages from './MorePages';

function PhotoCell({ file: { key, attachment } }) {
  return (
    <View style={styles.cell}>
      <Picture attachment={attachment} fileKey={key} frame={styles.photo} />
    </View>
  );
}

function FileLine({ file: { key, attachment, message }, onShow }) {
  const { t } = useTexts();
  const day = dayName(message.createdAt);
  return (
    <View style={styles.file}>
      <View style={styles.fill}>
        <Attachment attachment={attachment} fileKey={key} />
      </View>
      <Tappable aria-label={`${day}, ${t('search.showInChat')}`} onPress={() => onShow(message)}>
        <AppText variant="caption" color="accent">
          {day}
        </AppText>
      </Tappable>
    </View>
  );
}

/** A chat's photos, or else its other files, newest first. */
export default function Gallery({ conversationId, isPhotos, onOpen }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const query = useChatFilesInfiniteQuery(conversationId);
  const messages = rowsOf(query.currentData);
  const files = filesOf(messages).filter(
    ({ attachment: { type, state } }) =>
      state === 'ready' && type !== 'sticker' && (type === 'photo') === isPhotos,
  );
  const Part = isPhotos ? PhotoCell : FileLine;

  function show(message) {
    dispatch(messageWanted(message));
    onOpen();
  }

  return (
    <MediaHost messages={messages} onShowInChat={show}>
      <View style={isPhotos ? styles.grid : styles.files}>
        {files.map((file) => (
          <BubbleContext key={file.key} value={{ message: file.message, palette: palettes.in }}>
            <Part file={file} onShow={show} />
          </BubbleContext>
        ))}
      </View>
      {query.isSuccess && !query.hasNextPage && files.length === 0 ? (
        <EmptyState
          icon={isPhotos ? kindIcons.photo : kindIcons.file}
          title={t(isPhotos ? 'search.noPhotos' : 'search.noFiles')}
        />
      ) : null}
      <MorePages query={query} />
    </MediaHost>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.lg - 2 },
  cell: { width: '33.33%', padding: 2 },
  photo: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.skeleton,
  },
  files: { paddingLeft: space.sm, paddingRight: space.lg },
  file: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
