import IconFileExport from '@tabler/icons-react-native/IconFileExport';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { exportJournal } from '../../store/thunks/journalExport';
import { importJournal } from '../../store/thunks/journalImport';
import { useTheme } from '../../theme/useTheme';
import {
  EXPORT_FAILURE_REPORT,
  getExportReport,
  getImportReport,
  IMPORT_FAILURE_REPORT,
  type TransferReport,
} from './transfer/transferReports';
import { TransferReportSheet } from './transfer/TransferReportSheet';

export function JournalTransferRows(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [report, setReport] = useState<TransferReport | null>(null);
  const exporting = useAsyncAction(async () =>
    setReport(
      await dispatch(exportJournal()).then(
        getExportReport,
        () => EXPORT_FAILURE_REPORT,
      ),
    ),
  );
  const importing = useAsyncAction(async () =>
    setReport(
      await dispatch(importJournal()).then(
        getImportReport,
        () => IMPORT_FAILURE_REPORT,
      ),
    ),
  );
  const spinner = (
    <ActivityIndicator aria-label="In progress" color={colors.primary} />
  );

  return (
    <>
      <ListRow
        icon={IconFileExport}
        title="Export journal"
        detail="Save every entry in one file"
        trailing={exporting.isPending ? spinner : undefined}
        onPress={exporting.runAction}
      />
      <ListRow
        icon={IconFileImport}
        title="Import journal"
        detail="Add the entries from an export"
        trailing={importing.isPending ? spinner : undefined}
        onPress={importing.runAction}
      />
      {report && (
        <TransferReportSheet report={report} onClose={() => setReport(null)} />
      )}
    </>
  );
}
