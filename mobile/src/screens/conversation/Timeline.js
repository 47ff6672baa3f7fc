import { useCallback, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import InlineError from '../../components/shared/InlineError';
import { useTexts } from '../../i18n/texts';
import { noteInSight } from '../../redux/seen';
import { space } from '../../theme/tokens';
import MediaHost from '../message/media/MediaHost';
import { stopPlayback } from '../message/media/usePlayback';
import MessageList from './list/MessageList';
import NotHere from './NotHere';
import TimelineRow, { MoreSign } from './TimelineRow';
import { timelineRows, UNREAD_LINE } from './timelineRows';
import ToNewest from './ToNewest';
import { usePlace } from './usePlace';
import { useTimeline } from './useTimeline';

/** Sending returns to the end, and so does a reply that is refused or held. */
function useEndOnSending(entry, toEnd) {
  const sent = entry && `${entry.clientId} ${entry.problem?.code}`;
  const known = useRef(sent);
  useEffect(() => {
    if (sent && sent !== known.current) toEnd();
    known.current = sent;
  }, [sent, toEnd]);
}

export default function Timeline({ conversation }) {
  const { t } = useTexts();
  const dispatch = useDispatch();
  const { id, customer, firstSeq } = conversation;
  const { place, readTo, toEnd } = usePlace(conversation);
  const { messages, older, newer, ...timeline } = useTimeline(conversation, place);
  useEndOnSending(timeline.lastQueued, toEnd);
  useEffect(() => stopPlayback, []);

  const wantedSeq = place.isWanted ? place.seq : undefined;
  const rows = useMemo(
    () => timelineRows(messages, { readTo, wantedSeq, firstSeq }),
    [messages, readTo, wantedSeq, firstSeq],
  );
  const isPlace = (row) => (place.isWanted ? row.isWanted : row === UNREAD_LINE);
  const rowKey = place.seq === undefined ? undefined : rows.find(isPlace)?.key;
  const goal = useMemo(() => ({ rowKey, isCentered: place.isWanted }), [place, rowKey]);

  const renderRow = useCallback(
    (row) => <TimelineRow row={row} customerName={customer.name} />,
    [customer.name],
  );
  const moreAbove = older.exists ? <MoreSign {...older} time={messages[0].createdAt} /> : null;
  const onSight = ({ isAtEnd, row }) => dispatch(noteInSight(id, isAtEnd, row?.message.seq));

  return (
    <MediaHost messages={messages}>
      {timeline.isLoading ? (
        <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />
      ) : (
        <View style={styles.fill}>
          <InlineError error={timeline.error} onRetry={timeline.retry} style={styles.error} />
          <MessageList
            rows={rows}
            renderRow={renderRow}
            goal={goal}
            older={older}
            newer={newer}
            header={timeline.lacksEarlier ? <NotHere /> : moreAbove}
            footer={newer.exists ? <MoreSign {...newer} /> : null}
            onSight={onSight}
          />
          <ToNewest
            conversationId={id}
            messages={timeline.stored}
            atLeast={newer.exists ? conversation.unreadCount : 0}
            onPress={toEnd}
          />
        </View>
      )}
    </MediaHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  error: { margin: space.sm },
});
