import IconBook from '@tabler/icons-react-native/IconBook';
import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Icon } from '../../components/Icon';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { sizes } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { Source } from '../../types/content';

interface Props {
  source: Source;
}

function getHostName(url: string): string {
  return url.replace(/^https:\/\/(www\.)?/, '').replace(/\/.*/, '');
}

/** A title and author, which expand to the description and link. */
export function SourceRow({
  source: { kind, title, author, description, url },
}: Props): ReactElement {
  const { colors } = useTheme();
  const opening = useAsyncAction((address: string) => Linking.openURL(address));
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.source}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon={kind === 'classical' ? IconBook : IconFileText}
          tone={kind === 'classical' ? 'pitta' : 'kapha'}
          title={title}
          titleLineLimit={isExpanded ? undefined : 2}
          detail={author}
          trailing={
            <Icon
              icon={isExpanded ? IconMinus : IconPlus}
              color={colors.textMuted}
              size={18}
            />
          }
        />
      </Touchable>
      {isExpanded && <AppText>{description}</AppText>}
      {isExpanded && url !== null && (
        <Touchable
          role="link"
          aria-label={`Read at ${getHostName(url)}: ${title}`}
          onPress={() => opening.runAction(url)}
          style={styles.link}
        >
          <IconLabel
            icon={IconExternalLink}
            label={`Read at ${getHostName(url)}`}
            color={colors.primary}
          />
        </Touchable>
      )}
      {opening.hasFailed && (
        <ErrorNotice
          title="That link didn't open"
          message="Check that your phone has a web browser that is allowed to open links, then try again."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  source: { gap: 6 },
  link: {
    minHeight: sizes.touchTarget,
    marginVertical: -6,
    justifyContent: 'center',
  },
});
