import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { StackScreen } from '../../components/screen/StackScreen';
import { showToast } from '../../components/ToastHost';
import { findBodyError } from '../../domain/journal';
import { getTargetFields } from '../../domain/journalDraft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import type { ScreenProps } from '../../types/routes';
import { CharacterCount } from './CharacterCount';
import { BodyInput } from './editor/BodyInput';
import { DeleteEntrySheet } from './editor/DeleteEntrySheet';
import { MorningIntention } from './editor/MorningIntention';
import { PromptBanner } from './editor/PromptBanner';
import { ENTRY_TYPES } from './entryTypes';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useEntryForm } from './useEntryForm';

export function JournalEditorScreen({
  navigation,
  route: { params: target },
}: ScreenProps<'JournalEditor'>): ReactElement {
  const { type, localDate } = getTargetFields(target);
  const savedEntry = 'entry' in target ? target.entry : undefined;
  const form = useEntryForm(target);
  const scrollRef = useRef<ScrollView>(null);
  // A save clears the draft, and the text must stay on screen while the editor closes.
  const [submittedBody, setSubmittedBody] = useState<string | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const leaving = useLeaveConfirmation(form.hasChanges);
  const saving = useAsyncAction(async () => {
    setSubmittedBody(form.body);
    await form.saveEntry();
    showToast('Saved to your journal');
    setIsFinished(true);
  });
  const isReadOnly = saving.isPending || isFinished;
  const body = isReadOnly ? (submittedBody ?? form.body) : form.body;
  const bodyError = findBodyError(type, body);

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  useEffect(() => {
    if (leaving.isConfirming || isConfirmingDelete) {
      Keyboard.dismiss();
    }
  }, [leaving.isConfirming, isConfirmingDelete]);

  /** On a small phone, the banner fills the space that the keyboard leaves. */
  function revealEmptyInput(): void {
    if (body === '') {
      scrollRef.current?.scrollToEnd();
    }
  }

  function discardAndLeave(): void {
    form.discardChanges();
    leaving.confirmLeave();
  }

  const footer = (
    <>
      <SaveFailureNotice
        hasSaveFailed={saving.hasFailed}
        hasDraftFailed={form.hasDraftFailed}
      />
      {savedEntry && bodyError === 'empty' && (
        <AppText variant="caption">
          An entry needs some words. To remove it, use the bin above.
        </AppText>
      )}
      <CharacterCount type={type} body={body} />
      <Button
        label="Save"
        isDisabled={bodyError !== null}
        isPending={isReadOnly}
        onPress={saving.runAction}
      />
    </>
  );

  return (
    <>
      <StackScreen
        title={ENTRY_TYPES[type].name}
        action={
          savedEntry && {
            icon: IconTrash,
            label: 'Delete entry',
            onPress: () => setIsConfirmingDelete(true),
          }
        }
        footer={body === savedEntry?.body ? undefined : footer}
        hidesNowPlaying
      >
        {scrollProps => (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            onLayout={revealEmptyInput}
            {...scrollProps}
            contentContainerStyle={[
              scrollProps.contentContainerStyle,
              styles.content,
            ]}
          >
            <PromptBanner type={type} localDate={localDate} />
            {type === 'reflection' && (
              <MorningIntention localDate={localDate} />
            )}
            <BodyInput
              value={body}
              placeholder={ENTRY_TYPES[type].placeholder}
              autoFocus={savedEntry === undefined}
              readOnly={isReadOnly}
              onChangeText={form.changeBody}
            />
          </ScrollView>
        )}
      </StackScreen>
      <ConfirmSheet
        isVisible={leaving.isConfirming}
        title={savedEntry ? 'Discard your changes?' : 'Discard this entry?'}
        message={
          savedEntry
            ? 'The entry will stay as you last saved it.'
            : "What you have written here hasn't been saved."
        }
        confirmLabel="Discard"
        confirmVariant="danger"
        cancelLabel="Keep writing"
        onConfirm={discardAndLeave}
        onCancel={leaving.cancelLeave}
      />
      {savedEntry && isConfirmingDelete && !isFinished && (
        <DeleteEntrySheet
          entry={savedEntry}
          onDeleted={() => setIsFinished(true)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 14 } });
