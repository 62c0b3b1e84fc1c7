import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatLocalDate } from '../../domain/format';
import { getTargetFields, type JournalDraft } from '../../domain/journalDraft';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../theme/useTheme';
import { ENTRY_TYPES } from './entryTypes';

interface Props {
  draft: JournalDraft;
}

export function DraftCard({ draft }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { type, localDate } = getTargetFields(draft.target);
  return (
    <Card
      onPress={() => navigation.navigate('JournalEditor', draft.target)}
      style={[styles.card, { borderColor: colors.primaryBorder }]}
    >
      <ListRow
        icon={IconPencil}
        title="Continue your draft"
        detail={`${ENTRY_TYPES[type].name} · ${formatLocalDate(localDate)}`}
        hasChevron
      />
      <AppText numberOfLines={2}>{draft.body.trim()}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderStyle: 'dashed', gap: 8 } });
