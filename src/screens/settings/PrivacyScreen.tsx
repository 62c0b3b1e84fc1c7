import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileExport from '@tabler/icons-react-native/IconFileExport';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BulletList } from '../../components/BulletList';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ResultScreen } from '../../components/screen/ResultScreen';
import { Section } from '../../components/Section';
import { spacing } from '../../theme/layout';
import { STORED_DATA_GROUPS } from './storedData';

export function PrivacyScreen(): ReactElement {
  return (
    <ResultScreen
      title="Privacy"
      overline="Your records"
      headline="Yours alone"
      summary="What you write and practise stays on this phone."
      icon={IconShieldLock}
      tone="primary"
    >
      <Card isRaised>
        <BulletList
          items={[
            'No account and no sign-in',
            'No adverts, trackers or analytics',
            'Nothing about you is sold',
          ]}
        />
      </Card>
      <Section title="Stored on this phone">
        <Card style={styles.card}>
          {STORED_DATA_GROUPS.map(({ icon, title, detail }) => (
            <ListRow key={title} icon={icon} title={title} detail={detail} />
          ))}
        </Card>
      </Section>
      <Section title="All that is ever sent">
        <Card style={styles.card}>
          <ListRow
            icon={IconDownload}
            tone="kapha"
            title="Requests for audio"
            detail="When you stream or download a track, our audio host sees which file you asked for, your IP address and your type of phone."
          />
          <ListRow
            icon={IconBuildingStore}
            tone="kapha"
            title="Requests to the store"
            detail="Your phone's app store handles the price, buying and restoring, and is asked about your purchase when you open Sandhya. We never see your payment details."
          />
          <ListRow
            icon={IconFileExport}
            tone="kapha"
            title="What you choose to share"
            detail="An exported journal goes only where you send it. Anyone who has that file can read it."
          />
        </Card>
      </Section>
      <Notice
        title="Backups and deleting"
        lines={[
          'Your records are left out of iCloud and Android backups, so an export is the only other copy of your journal.',
          '"Delete all my data" in Settings erases everything stored here. Files that you exported stay where you sent them.',
        ]}
      />
    </ResultScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sectionGap } });
