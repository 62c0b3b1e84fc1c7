import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { TextField } from '../../../components/TextField';
import { findBodyError } from '../../../domain/journal';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/Services';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  createJournalEntry,
  saveJournalEntry,
} from '../../../store/thunks/journal';
import { RitualCard } from './RitualCard';

export function IntentionCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const { date, intention } = useAppSelector(state => state.ritual);
  const [editedBody, setEditedBody] = useState<string | null>(null);
  const body = editedBody ?? '';
  const saving = useAsyncAction(async () => {
    const entry =
      intention ??
      createJournalEntry(clock, {
        type: 'intention',
        body,
        localDate: date,
        sessionId: null,
      });
    await dispatch(saveJournalEntry({ ...entry, body }));
    setEditedBody(null);
  });

  if (intention !== null && editedBody === null) {
    return (
      <RitualCard
        moment="morning"
        detail={intention.body}
        isDone
        onPress={() => setEditedBody(intention.body)}
      />
    );
  }
  return (
    <RitualCard
      moment="morning"
      detail="How will you meet today?"
      isDone={false}
    >
      <TextField
        label="Your intention"
        placeholder="Today I will..."
        value={body}
        onChangeText={setEditedBody}
      />
      {saving.hasFailed && <ErrorNotice />}
      {body !== '' && (
        <Button
          label="Save intention"
          isDisabled={findBodyError('intention', body) !== null}
          onPress={saving.runAction}
        />
      )}
    </RitualCard>
  );
}
