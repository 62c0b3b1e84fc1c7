import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import {
  countCodePoints,
  getMaxBodyLength,
  type JournalEntryType,
} from '../../domain/journal';
import { useTheme } from '../../theme/useTheme';
import { formatInteger } from './formatCounts';

interface Props {
  type: JournalEntryType;
  body: string;
}

const VISIBLE_REMAINING_COUNT = 500;

/** Appears near the limit. Past it, explains why the text cannot be saved yet. */
export function CharacterCount({ type, body }: Props): ReactElement | null {
  const { colors } = useTheme();
  const length = countCodePoints(body);
  const maxLength = getMaxBodyLength(type);
  if (maxLength - length > VISIBLE_REMAINING_COUNT) {
    return null;
  }
  if (length <= maxLength) {
    return (
      <AppText variant="caption" align="right">
        {`${formatInteger(length)} of ${formatInteger(maxLength)} characters`}
      </AppText>
    );
  }
  return (
    <AppText
      variant="label"
      role="alert"
      accessibilityLiveRegion="polite"
      color={colors.danger}
    >
      {`${formatInteger(length - maxLength)} over the limit of ${formatInteger(maxLength)} characters. Nothing was cut. Shorten it to save.`}
    </AppText>
  );
}
