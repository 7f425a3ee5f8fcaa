import { createQuantity, formatNumber } from '@flight-logger/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/Section';
import { StatGrid } from '../../../ui/StatGrid';
import { Caption, Text } from '../../../ui/Text';
import { NewAchievements } from '../../badges/NewAchievements';
import { getImportedIds, type ImportResult } from './importResult';

const LABEL_BY_STATUS = { imported: 'Imported', duplicate: 'Duplicates', failed: 'Failed' };

export interface BatchSummaryProps {
  results: ImportResult[];
  isCancelled: boolean;
}

export function BatchSummary({ results, isCancelled }: BatchSummaryProps): ReactNode {
  const navigation = useNavigation();
  const selectResults = (status: string): ImportResult[] =>
    results.filter((result) => result.status === status);
  const stats = Object.entries(LABEL_BY_STATUS).map(([status, label]) => ({
    label,
    quantity: createQuantity(formatNumber(selectResults(status).length), ''),
  }));
  const rows = ['failed', 'duplicate', 'imported']
    .flatMap(selectResults)
    .map((result, rowIndex) => ({ ...result, key: String(rowIndex) }));
  const header = (
    <>
      <Card>
        <Text role="heading" variant="heading">
          {isCancelled ? 'Import stopped' : 'Import finished'}
        </Text>
        <StatGrid stats={stats} />
        {isCancelled && <Caption>Import the same files again to add the rest.</Caption>}
        <Button label="Done" onPress={navigation.goBack} />
      </Card>
      <NewAchievements flightIds={getImportedIds(results)} />
    </>
  );
  return (
    <List
      items={rows}
      header={header}
      getKey={({ key }) => key}
      getGroupKey={({ status }) => LABEL_BY_STATUS[status]}
      renderGroupHeader={(title) => <SectionHeader title={title} />}
      renderRow={({ name, message }) => <ListRow title={name} subtitle={message} />}
      empty={<Caption>These files hold no flights.</Caption>}
    />
  );
}
