import IconExternalLink from '@tabler/icons-react-native/IconExternalLink';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { IconLabel } from '../../components/IconLabel';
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

export function SourceCard({
  source: { title, author, description, url },
}: Props): ReactElement {
  const { colors } = useTheme();
  const opening = useAsyncAction((address: string) => Linking.openURL(address));
  return (
    <>
      <Card>
        <View style={styles.texts}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="detail">{author}</AppText>
          <AppText>{description}</AppText>
        </View>
        {url !== null && (
          <Touchable
            role="link"
            aria-label={`Read at ${getHostName(url)}: ${title}`}
            onPress={() => opening.runAction(url)}
            style={[styles.link, { borderColor: colors.border }]}
          >
            <IconLabel
              icon={IconExternalLink}
              label={`Read at ${getHostName(url)}`}
              color={colors.primary}
            />
          </Touchable>
        )}
      </Card>
      {opening.hasFailed && (
        <ErrorNotice
          title="That link didn't open"
          message="Check that your phone has a web browser that is allowed to open links, then try again."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 3 },
  link: {
    minHeight: sizes.touchTarget,
    marginBottom: -12,
    justifyContent: 'center',
    borderTopWidth: 1,
  },
});
