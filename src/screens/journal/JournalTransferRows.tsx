import IconFileExport from '@tabler/icons-react-native/IconFileExport';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';

export function JournalTransferRows(): ReactElement {
  return (
    <>
      <ListRow icon={IconFileExport} title="Export journal" />
      <ListRow icon={IconFileImport} title="Import journal" />
    </>
  );
}
