import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { ChecklistRow, type ChecklistItem } from './ChecklistRow';

interface Props {
  /** Titles are unique. */
  items: readonly ChecklistItem[];
  /** With a stable function, a tap renders only its own row. */
  onToggle(title: string): void;
}

export function Checklist({ items, onToggle }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <ChecklistRow
          key={item.title}
          {...item}
          hasDivider={index > 0}
          onToggle={onToggle}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2, gap: 0 } });
