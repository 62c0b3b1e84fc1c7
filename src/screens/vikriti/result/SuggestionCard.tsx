import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import type { CheckinSuggestion } from '../../../types/content';
import { getDomainName, getLinkedItem } from '../checkinCatalog';
import { SUGGESTION_ICONS } from '../checkinIcons';
import { LinkedItemButton } from './LinkedItemButton';

interface Props {
  suggestion: CheckinSuggestion;
}

export function SuggestionCard({ suggestion }: Props): ReactElement {
  const { kind, domain, title, body } = suggestion;
  const item = getLinkedItem(suggestion);
  const purpose = domain ? getDomainName(domain) : 'in season';
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={SUGGESTION_ICONS[kind]} />
        <View style={styles.titles}>
          <AppText variant="overline">{`${kind} · ${purpose}`}</AppText>
          <AppText variant="cardTitle">{title}</AppText>
        </View>
      </View>
      <AppText>{body}</AppText>
      {item && <LinkedItemButton item={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
