import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { SpotIllustration } from '../../../components/illustrations/SpotIllustration';
import type { TransferReport } from './transferReports';

interface Props {
  report: TransferReport;
  onClose(): void;
}

export function TransferReportSheet({ report, onClose }: Props): ReactElement {
  return (
    <BottomSheet isVisible title={report.title} onClose={onClose}>
      <View style={styles.report}>
        <View style={styles.lines}>
          {report.lines.map((line, index) => (
            <AppText key={line} variant={index === 0 ? 'bodyMedium' : 'body'}>
              {line}
            </AppText>
          ))}
        </View>
        <SpotIllustration subject={report.subject} size={84} />
      </View>
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  report: { flexDirection: 'row', gap: 12, paddingBottom: 6 },
  lines: { flex: 1, gap: 6 },
});
