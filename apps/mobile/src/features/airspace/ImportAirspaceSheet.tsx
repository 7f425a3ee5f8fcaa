import { airspaceSourceSchema } from '@flight-logger/contract';
import type { OpenAirFile, OpenAirWarning } from '@flight-logger/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Field } from '../../ui/Field';
import { formatCount } from '../../ui/formatCount';
import { FormTextField } from '../../ui/FormTextField';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { useAction } from '../../ui/useAction';
import { useToday } from '../../ui/useToday';

const DATE_LABEL = 'Date of the data';
const PROBLEM_BY_CODE: Record<OpenAirWarning['code'], string> = {
  missing_record: 'a required line is missing',
  duplicate_record: 'a line is repeated',
  unknown_record: 'a line was not understood',
  invalid_limit: 'its floor or ceiling cannot be read',
  invalid_coordinate: 'a position cannot be read',
  invalid_boundary: 'its outline cannot be read',
  invalid_activation: 'its times cannot be read, so it counts as always active',
};

function WarningRow({ lineNumber, airspaceName, isSkipped, code }: OpenAirWarning): ReactNode {
  const subtitle = `${isSkipped ? 'Left out' : 'Kept'}: ${PROBLEM_BY_CODE[code]}`;
  return <ListRow title={`Line ${lineNumber}: ${airspaceName}`} subtitle={subtitle} />;
}

function ParseResult({ airspaces, warnings }: OpenAirFile): ReactNode {
  const skippedCount = warnings.filter(({ isSkipped }) => isSkipped).length;
  const message = `${formatCount(airspaces.length, 'airspace')} read.`;
  if (skippedCount === 0) {
    return <Notice tone="success" message={message} />;
  }
  const skipped = formatCount(skippedCount, 'airspace');
  return (
    <Notice
      tone="warning"
      message={`${message} ${skipped} could not be read and will give no warning.`}
    />
  );
}

export interface PickedAirspaceFile extends OpenAirFile {
  fileName: string;
}

export function ImportAirspaceSheet({
  file,
  onClose,
}: {
  file: PickedAirspaceFile;
  onClose(): void;
}): ReactNode {
  const { imports } = useRuntime().airspace;
  const today = useToday();
  // The date has no default, which would make an old file look current.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(airspaceSourceSchema),
    defaultValues: { name: file.fileName.replace(/\.\w+$/, ''), date: '' },
  });
  const { field: date, fieldState } = useController({ control, name: 'date' });
  const name = useWatch({ control, name: 'name' }).trim();
  const isReplacement = useStore(imports.store).files.some((other) => other.name === name);
  const save = useAction(
    handleSubmit((source) => {
      imports.addFile({ ...source, airspaces: file.airspaces });
      onClose();
    }),
  );
  return (
    <Sheet title="Import airspace" closeLabel="Cancel" onClose={onClose}>
      <List
        items={file.warnings}
        getKey={({ lineNumber, code }) => `${lineNumber} ${code}`}
        renderRow={(warning) => <WarningRow {...warning} />}
        empty={<Column />}
        header={
          <>
            <ParseResult {...file} />
            <FormTextField control={control} name="name" label="Name" />
            {date.value === '' ? (
              <Field
                label={DATE_LABEL}
                errorMessage={fieldState.error && 'Set the day on which the file was published.'}
              >
                <Button label="Set date" variant="secondary" onPress={() => date.onChange(today)} />
              </Field>
            ) : (
              <DateTimeField
                label={DATE_LABEL}
                mode="date"
                value={date.value}
                onChange={date.onChange}
              />
            )}
            <ErrorNotice error={save.error} />
            <Button
              label={isReplacement ? 'Replace the file of this name' : 'Import'}
              isDisabled={file.airspaces.length === 0}
              onPress={save.run}
            />
          </>
        }
      />
    </Sheet>
  );
}
