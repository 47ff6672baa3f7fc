import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipChoice } from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import SearchBox from '../../components/SearchBox';
import { useTexts } from '../../i18n/texts';
import { space } from '../../theme/tokens';
import FoundMessages from './FoundMessages';
import Gallery from './Gallery';
import { useFoundMessages } from './useFoundMessages';

/** One chat's search and, while nothing is typed, its photos and files. */
export default function FindInChat({ conversation: { id }, onClose }) {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState('photos');
  const search = typed.trim();
  const found = useFoundMessages(search, id);
  const isEmpty = found.isSettled && found.messages.length === 0;
  const options = ['photos', 'files'].map((value) => ({ value, label: t(`search.${value}`) }));

  return (
    <View style={styles.room}>
      <SearchBox label={t('search.words')} value={typed} onChange={setTyped} />
      {search ? (
        <FoundMessages found={found} onOpen={onClose} />
      ) : (
        <>
          <View style={styles.chips}>
            <ChipChoice
              label={t('search.shown')}
              options={options}
              value={shown}
              onChange={setShown}
            />
          </View>
          <Gallery conversationId={id} isPhotos={shown === 'photos'} onOpen={onClose} />
        </>
      )}
      {search && isEmpty && !found.isOffline && !found.query.error ? (
        <EmptyState icon={SearchX} title={t('common.noResults')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // So that the box does not move under the thumb as results come and go.
  room: { minHeight: 640 },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
