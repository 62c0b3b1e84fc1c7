import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { findBodyError } from '../../../domain/journal';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LocalDate } from '../../../types/ayurveda';
import { CharacterCount } from '../../journal/CharacterCount';
import { ENTRY_TYPES } from '../../journal/entryTypes';
import { SaveFailureNotice } from '../../journal/SaveFailureNotice';
import { useEntryForm } from '../../journal/useEntryForm';

interface Props {
  localDate: LocalDate;
}

export function IntentionForm({ localDate }: Props): ReactElement {
  const { body, hasChanges, hasDraftFailed, changeBody, saveEntry } =
    useEntryForm({
      type: 'intention',
      localDate,
    });
  const canSave = findBodyError('intention', body) === null;
  const saving = useAsyncAction(async () => {
    await saveEntry();
    AccessibilityInfo.announceForAccessibility('Intention saved');
  });

  return (
    <>
      <TextField
        label="Your intention"
        placeholder={ENTRY_TYPES.intention.placeholder}
        value={body}
        multiline
        numberOfLines={body === '' ? 1 : 3}
        readOnly={saving.isPending}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={changeBody}
        onSubmitEditing={canSave ? () => saving.runAction() : undefined}
      />
      {hasChanges && (
        <>
          <CharacterCount type="intention" body={body} />
          <SaveFailureNotice
            hasSaveFailed={saving.hasFailed}
            hasDraftFailed={hasDraftFailed}
          />
          <Button
            label="Save intention"
            isDisabled={!canSave}
            isPending={saving.isPending}
            onPress={saving.runAction}
          />
        </>
      )}
    </>
  );
}
