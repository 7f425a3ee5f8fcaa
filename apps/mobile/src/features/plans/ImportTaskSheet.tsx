import FileUp from 'lucide-react-native/icons/file-up';
import { useRef, type ReactNode } from 'react';

import { useServices } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/useAction';
import { parseTaskText, readTaskFile, type ImportedTask } from './taskImport';
import { TaskScanner } from './TaskScanner';

interface ImportTaskSheetProps {
  onImport(importedTask: ImportedTask): void;
  onClose(): void;
}

export function ImportTaskSheet({ onImport, onClose }: ImportTaskSheetProps): ReactNode {
  const { externalFiles, system } = useServices();
  const lastScannedText = useRef('');

  const importCode = useAction((text: string) => {
    onImport({ task: parseTaskText(text) });
    system.playHaptic('success');
  });

  const importFile = useAction(async () => {
    const [file] = await externalFiles.pickFiles({ isMultiple: false });
    if (file) {
      onImport(await readTaskFile(file));
    }
  });

  function handleScan(text: string): void {
    if (text !== lastScannedText.current) {
      lastScannedText.current = text;
      importCode.run(text);
    }
  }

  return (
    <Sheet title="Import a task" closeLabel="Cancel" onClose={onClose}>
      <Screen>
        <TaskScanner onScan={handleScan} />
        <ErrorNotice error={importCode.error} />
        <Button
          label="Open an .xctsk file"
          variant="secondary"
          icon={FileUp}
          onPress={importFile.run}
        />
        <ErrorNotice error={importFile.error} />
      </Screen>
    </Sheet>
  );
}
