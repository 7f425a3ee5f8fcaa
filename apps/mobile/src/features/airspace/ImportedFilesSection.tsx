import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { UserFacingError } from '../../api/errorMessages';
import { useRuntime } from '../../RuntimeContext';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { formatDate } from '../../ui/dates';
import { formatCount } from '../../ui/formatCount';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';
import { ImportAirspaceSheet, type PickedAirspaceFile } from './ImportAirspaceSheet';
import { readOpenAirFile } from './readOpenAirFile';

export function ImportedFilesSection(): ReactNode {
  const { airspace, recorder, services } = useRuntime();
  const { files } = useStore(airspace.imports.store);
  const confirm = useConfirm();
  const [pickedFile, setPickedFile] = useState<PickedAirspaceFile>();

  const pickFile = useAction(async () => {
    if (recorder.store.getState().recording) {
      throw new UserFacingError('A flight is being recorded. Stop the recording first.');
    }
    const [file] = await services.externalFiles.pickFiles({ isMultiple: false });
    if (file) {
      setPickedFile({ ...(await readOpenAirFile(file)), fileName: file.name });
    }
  });
  const deleteFile = useAction(async (name: string) => {
    const message = 'Its airspace will no longer be shown or warned of.';
    if (await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete' })) {
      airspace.imports.deleteFile(name);
    }
  });

  return (
    <Section title="Your files">
      <Caption>
        Airspace comes from the server. Add a file for a country that it lacks, or for a
        competition. Files stay on this phone.
      </Caption>
      {files.length > 0 && (
        <RowGroup>
          {files.map(({ name, date, airspaceCount }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={`${formatCount(airspaceCount, 'airspace')} · ${formatDate(date, 'date')}`}
              trailing={
                <IconButton
                  icon={Trash}
                  color="danger"
                  accessibilityLabel={`Delete ${name}`}
                  onPress={() => deleteFile.run(name)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <ErrorNotice error={pickFile.error ?? deleteFile.error} />
      <Button
        label="Import an OpenAir file"
        variant="secondary"
        icon={FileUp}
        isPending={pickFile.isPending}
        onPress={pickFile.run}
      />
      {pickedFile && (
        <ImportAirspaceSheet file={pickedFile} onClose={() => setPickedFile(undefined)} />
      )}
    </Section>
  );
}
