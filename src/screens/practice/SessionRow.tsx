import IconPencil from '@tabler/icons-react-native/IconPencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findItem } from '../../catalog/queries';
import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { TimeLabel } from '../../components/timeline/TimeLabel';
import { Touchable } from '../../components/Touchable';
import { WrapRow } from '../../components/WrapRow';
import { formatCount, formatMinutes } from '../../domain/format';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { JournalEntry, Session } from '../../types/records';
import { SessionThumbnail } from './SessionThumbnail';

interface Props {
  session: Session;
  note: JournalEntry | undefined;
  /** False while the journal is loading, when the session may have a note that is not read yet. */
  canAddNote: boolean;
}

const KIND_NAMES = { breath: 'Breath', timer: 'Timer', guided: 'Guided' };

export const SessionRow = memo(
  ({ session, note, canAddNote }: Props): ReactElement => {
    const navigation = useAppNavigation();
    const { colors } = useTheme();
    const { id, kind, contentId, localDate, durationSec, rounds } = session;
    const item = contentId === null ? undefined : findItem(contentId);
    const fallbackTitle = contentId === null ? 'Silence' : 'Practice';
    const summary =
      rounds === null ? KIND_NAMES[kind] : formatCount(rounds, 'round');

    function openNote(): void {
      navigation.navigate(
        'JournalEditor',
        note
          ? { entry: note }
          : { type: 'sessionNote', localDate, sessionId: id },
      );
    }

    return (
      <Touchable
        disabled={!note && !canAddNote}
        onPress={openNote}
        style={styles.row}
      >
        <View style={styles.summary}>
          <SessionThumbnail item={item} />
          <View style={styles.texts}>
            <AppText variant="cardTitle">
              {item?.title ?? fallbackTitle}
            </AppText>
            <AppText variant="detail">{`${summary} · ${durationSec < 60 ? 'under 1 min' : formatMinutes(durationSec)}`}</AppText>
            <WrapRow justify="space-between">
              <TimeLabel timestamp={session.startedAt} />
              {!note && canAddNote && (
                <IconLabel
                  icon={IconPencil}
                  label="Add a note"
                  color={colors.primary}
                />
              )}
            </WrapRow>
          </View>
        </View>
        {note && (
          <View style={[styles.note, { borderColor: colors.primaryBorder }]}>
            <AppText numberOfLines={4}>{note.body.trim()}</AppText>
          </View>
        )}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  row: { padding: spacing.card, gap: 12 },
  summary: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  note: { borderLeftWidth: 2, paddingLeft: 10 },
});
