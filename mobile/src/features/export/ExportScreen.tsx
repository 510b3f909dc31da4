import {
  createCsvExport,
  createJsonExport,
  CSV_TABLE_NAMES,
  type CsvTableName,
  type ExportFile,
} from '@evenstep/core';
import Activity from 'lucide-react-native/icons/activity';
import Archive from 'lucide-react-native/icons/archive';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { listRecords, readAccountRecords } from '../../db/records.ts';
import { AppText, Banner, ListRow } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { MenuSection } from '../menu/MenuSection.tsx';
import { StackScreen } from '../navigation/index.ts';
import { useAccount, useSession } from '../session/index.ts';

const CSV_ROWS = {
  doses: { title: 'Doses', Icon: Syringe },
  weights: { title: 'Weights', Icon: Scale },
  'side-effects': { title: 'Side effects', Icon: Activity },
  meals: { title: 'Meals', Icon: Utensils },
};

export function ExportScreen(): ReactNode {
  const { sharedFiles, getNow } = useServices();
  const { database } = useSession();
  const account = useAccount();
  const dialogs = useDialogs();

  async function shareExport({ fileName, text, type }: ExportFile): Promise<void> {
    await sharedFiles.shareFile(await sharedFiles.writeTextFile(fileName, text), type);
  }

  // All rows share one action, because Android rejects a second concurrent share.
  const exportAction = useAsyncAction(async (selection: CsvTableName | 'everything') => {
    const now = getNow();
    if (selection === 'everything')
      return shareExport(createJsonExport({ account, records: readAccountRecords(database), now }));

    const file = createCsvExport({
      tableName: selection,
      listRecords: (type) => listRecords(database, type),
      now,
    });
    if (file.rowCount > 0) return shareExport(file);
    const recordName = CSV_ROWS[selection].title.toLowerCase();
    dialogs.showMessage('Nothing to export yet', `You haven’t logged any ${recordName}.`);
  });

  return (
    <StackScreen title="Export">
      <AppText color="mutedText">
        Save or share a copy of your records. Anyone you send a file to can read it.
      </AppText>
      <Banner tone="danger" message={exportAction.errorMessage} />
      <MenuSection title="For a spreadsheet (CSV)">
        {CSV_TABLE_NAMES.map((tableName) => (
          <ListRow
            key={tableName}
            {...CSV_ROWS[tableName]}
            onPress={() => exportAction.run(tableName)}
          />
        ))}
      </MenuSection>
      <MenuSection title="A complete copy (JSON)">
        <ListRow
          Icon={Archive}
          title="Everything"
          subtitle="Your account and all its records, without meal photos"
          onPress={() => exportAction.run('everything')}
        />
      </MenuSection>
    </StackScreen>
  );
}
