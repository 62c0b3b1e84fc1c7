import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { catalog } from '../../../catalog';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { DOMAIN_ICONS } from '../checkinIcons';

export function TopicGrid(): ReactElement {
  return (
    <Card isRaised style={styles.card}>
      <View style={styles.grid}>
        {catalog.checkinQuestions.map(({ id, topic }) => (
          <View key={id} style={styles.topic}>
            <IconTile icon={DOMAIN_ICONS[id]} />
            <AppText variant="label">{topic}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 4 },
  // Yoga resolves a percentage minWidth against the wrapping row's parent, so the row has no padding.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  topic: { flexGrow: 1, minWidth: '24.9%', alignItems: 'center', gap: 6 },
});
