import { writeXctskFile, type Task } from '@flight-logger/core';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '../../RuntimeContext';
import { shareBytes } from '../../storage/shareBytes';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Caption } from '../../ui/Text';
import { LIGHT_THEME } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { createQrPath, getTaskQrText } from './taskQrCode';

const XCTSK_MIME_TYPE = 'application/xctsk';

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
function QrCode({ text }: { text: string }): ReactNode {
  const { path, moduleCount } = useMemo(() => createQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label="QR code of the task" style={styles.qrCode}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={LIGHT_THEME.colors.text} />
      </Svg>
    </View>
  );
}

interface ShareTaskSheetProps {
  name: string;
  task: Task;
  onClose(): void;
}

export function ShareTaskSheet({ name, task, onClose }: ShareTaskSheetProps): ReactNode {
  const services = useServices();
  const qrText = useMemo(() => getTaskQrText(task), [task]);
  const shareFile = useAction(() => {
    const bytes = new TextEncoder().encode(writeXctskFile(task));
    return shareBytes(services, `${name}.xctsk`, XCTSK_MIME_TYPE, bytes);
  });
  return (
    <Sheet title="Share task" onClose={onClose}>
      <Screen>
        {qrText ? (
          <>
            <QrCode text={qrText} />
            <Caption>Scan it with this app, or any instrument that reads XCTrack tasks.</Caption>
          </>
        ) : (
          <Notice message="This task is too long for a QR code. Share it as a file." />
        )}
        <ErrorNotice error={shareFile.error} />
        <Button label="Share .xctsk file" icon={Share} onPress={shareFile.run} />
      </Screen>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qrCode: { aspectRatio: 1, backgroundColor: LIGHT_THEME.colors.surface },
});
