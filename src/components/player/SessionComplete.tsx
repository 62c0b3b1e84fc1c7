import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { onDarkColors } from '../../theme/colors';
import type { Session } from '../../types/records';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ErrorNotice } from '../ErrorNotice';
import { LotusMark } from '../illustrations/LotusMark';
import { useIsShortWindow } from '../useIsShortWindow';
import { WrapRow } from '../WrapRow';
import { PlayerScreen } from './PlayerScreen';

interface Props {
  title: string;
  message: string;
  /** Short facts, such as "4 min" and "9 rounds". */
  facts: readonly string[];
  session: Session;
  /** Set when logging the session failed. */
  onRetrySave?: () => void;
  background?: ReactNode;
}

/** The completion screen of every player. Both of its buttons remove the player's route. */
export function SessionComplete({
  title,
  message,
  facts,
  session,
  onRetrySave,
  background,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const markSize = useIsShortWindow() ? 52 : 92;

  function openSessionNote(): void {
    navigation.replace('JournalEditor', {
      type: 'sessionNote',
      localDate: session.localDate,
      sessionId: session.id,
    });
  }

  const footer = (
    <>
      {onRetrySave && <ErrorNotice />}
      {onRetrySave ? (
        <Button label="Try again" variant="highlight" onPress={onRetrySave} />
      ) : (
        <Button
          label="Add a session note"
          icon={IconPencil}
          variant="highlight"
          onPress={openSessionNote}
        />
      )}
      <Button label="Done" variant="text" onPress={navigation.goBack} />
    </>
  );

  return (
    <PlayerScreen title={title} background={background} footer={footer}>
      <View style={styles.summary}>
        <View
          style={[styles.ring, styles.outerRing, { padding: markSize * 0.2 }]}
        >
          <View
            style={[styles.ring, styles.innerRing, { padding: markSize * 0.3 }]}
          >
            <LotusMark size={markSize} />
          </View>
        </View>
        <AppText
          variant="screenTitle"
          role="heading"
          align="center"
          color={onDarkColors.text}
        >
          Session complete
        </AppText>
        <AppText
          align="center"
          color={onDarkColors.textSecondary}
          style={styles.message}
        >
          {message}
        </AppText>
        <WrapRow justify="center">
          {facts.map(fact => (
            <Chip key={fact} label={fact} tone="onDark" />
          ))}
        </WrapRow>
      </View>
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  ring: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
  outerRing: {
    marginBottom: 14,
    borderWidth: 1,
    borderColor: onDarkColors.track,
  },
  innerRing: { aspectRatio: 1, backgroundColor: onDarkColors.chip },
  message: { maxWidth: 300 },
});
