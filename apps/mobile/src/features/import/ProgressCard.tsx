import { formatNumber } from '@flight-logger/core';
import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Caption, Text } from '../../ui/Text';
import { useKeepAwake } from '../../ui/useKeepAwake';
import type { Progress } from './progress';

interface ProgressCardProps {
  title: string;
  progress?: Progress;
  onCancel(): void;
}

export function ProgressCard({ title, progress, onCancel }: ProgressCardProps): ReactNode {
  // A locked phone suspends the app, and the work with it.
  useKeepAwake();
  const { doneCount = 0, totalCount = 1 } = progress ?? {};
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}…
      </Text>
      <ProgressBar progress={doneCount / totalCount} accessibilityLabel={title} />
      {totalCount > 1 && (
        <Caption>
          {formatNumber(Math.floor(doneCount))} of {formatNumber(totalCount)} done. Keep the app
          open.
        </Caption>
      )}
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Card>
  );
}
