import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/screen/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { LoadFailure } from '../../components/timeline/LoadFailure';
import { Timeline } from '../../components/timeline/Timeline';
import { formatCount } from '../../domain/format';
import { useLoadOnOpen } from '../../hooks/useLoadOnOpen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectListableSessions,
  selectNotesBySessionId,
} from '../../store/selectors/journal';
import { loadJournal } from '../../store/thunks/journal';
import { loadSessions } from '../../store/thunks/sessions';
import { spacing } from '../../theme/layout';
import type { Session } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { SessionRow } from './SessionRow';

export function SessionHistoryScreen({
  navigation,
}: ScreenProps<'SessionHistory'>): ReactElement {
  const dispatch = useAppDispatch();
  const { status, invalidCount } = useAppSelector(state => state.sessions);
  const sessions = useAppSelector(selectListableSessions);
  const journalStatus = useAppSelector(state => state.journal.status);
  const notesBySessionId = useAppSelector(selectNotesBySessionId);
  const isLoading = status === 'loading' || journalStatus === 'loading';

  useLoadOnOpen(loadJournal);
  useLoadOnOpen(loadSessions);

  function retryLoading(): void {
    dispatch(loadJournal());
    dispatch(loadSessions());
  }

  const renderSession = useCallback(
    (session: Session) => (
      <SessionRow
        session={session}
        note={notesBySessionId.get(session.id)}
        canAddNote={journalStatus === 'loaded'}
      />
    ),
    [notesBySessionId, journalStatus],
  );

  const header = (
    <View style={styles.header}>
      {(status === 'failed' || journalStatus === 'failed') && (
        <LoadFailure
          title="Your sessions didn't fully open"
          onRetry={retryLoading}
        />
      )}
      {invalidCount > 0 && (
        <Notice
          tone="pitta"
          title={`${formatCount(invalidCount, 'session')} can't be read`}
        />
      )}
    </View>
  );
  const emptyMessage = (
    <StatusMessage
      subject="sessions"
      title="No sessions yet"
      message="Your breath practices and meditations will be listed here, with your notes."
    >
      <Button label="Choose a practice" onPress={navigation.goBack} />
    </StatusMessage>
  );

  return (
    <StackScreen title="Past sessions">
      {scrollProps => (
        <Timeline
          records={sessions}
          renderRecord={renderSession}
          {...scrollProps}
          ListHeaderComponent={header}
          ListEmptyComponent={
            status === 'loaded' && !isLoading ? emptyMessage : null
          }
          ListFooterComponent={
            isLoading ? (
              <LoadingIndicator label="Opening your sessions" />
            ) : null
          }
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.cardGap } });
