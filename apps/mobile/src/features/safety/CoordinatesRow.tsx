import type { LiveFix } from '@flight-logger/contract';
import { formatAge, formatCoordinates } from '@flight-logger/core';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../profile/useFormat';

export function CoordinatesRow({ fix, nowMs }: { fix: LiveFix; nowMs: number }): ReactNode {
  const { system } = useServices();
  const format = useFormat();
  const coordinates = formatCoordinates(fix);
  const [copiedText, setCopiedText] = useState<string>();
  const copy = useAction(async () => {
    await system.copyText(coordinates);
    system.playHaptic('success');
    setCopiedText(coordinates);
  });
  const altitudeText = fix.altM === null ? '' : ` · ${format.altitude(fix.altM).text}`;
  return (
    <View>
      <ListRow
        title={coordinates}
        subtitle={`Position from ${formatAge(nowMs - Date.parse(fix.t))}${altitudeText}`}
        trailing={
          <IconButton
            icon={copiedText === coordinates ? Check : Copy}
            color="accent"
            accessibilityLabel="Copy coordinates"
            onPress={copy.run}
          />
        }
      />
      <ErrorNotice error={copy.error} />
    </View>
  );
}
