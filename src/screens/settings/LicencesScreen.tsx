import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientCard } from '../../components/GradientCard';
import { StackScreen } from '../../components/screen/StackScreen';
import { Section } from '../../components/Section';
import { onDarkColors } from '../../theme/colors';
import { Divider } from '../../components/Divider';
import licences from './licences.json';

export function LicencesScreen(): ReactElement {
  return (
    <StackScreen title="Licences">
      <GradientCard overline="With thanks">
        <AppText variant="quote" color={onDarkColors.text}>
          Sandhya is built on work that these people chose to share.
        </AppText>
      </GradientCard>
      {licences.map(({ spdxId, title, works, paragraphs }) => (
        <Section key={spdxId} title={title}>
          <Card>
            {works.map(({ names, notices }) => (
              <Fragment key={names[0]}>
                <View accessible>
                  <AppText variant="bodyMedium">{names.join('\n')}</AppText>
                  <AppText variant="caption">
                    {notices.map(notice => `© ${notice}`).join('\n')}
                  </AppText>
                </View>
                <Divider />
              </Fragment>
            ))}
            <AppText variant="caption" selectable>
              {paragraphs.join('\n\n')}
            </AppText>
          </Card>
        </Section>
      ))}
    </StackScreen>
  );
}
