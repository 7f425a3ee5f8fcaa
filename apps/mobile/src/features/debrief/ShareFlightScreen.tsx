import { IGC_CONTENT_TYPE } from '@flight-logger/contract';
import { formatIgc } from '@flight-logger/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useServices } from '../../RuntimeContext';
import { shareBytes } from '../../storage/shareBytes';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import { getFlightTitle } from '../flights/FlightRow';
import { TrackLoader, type LoadedTrack } from '../replay/TrackLoader';
import { FlightPicture } from './FlightPicture';

function ShareOptions({ flight, points }: LoadedTrack): ReactNode {
  const services = useServices();
  const pictureRef = useRef<View>(null);
  const baseName = `${flight.localDate} ${getFlightTitle(flight)}`;

  const sharePicture = useAction(async () => {
    if (!pictureRef.current) {
      throw new Error('Expected the picture to be mounted');
    }
    const bytes = await services.viewCapture.capturePng(pictureRef.current);
    await shareBytes(services, `${baseName}.png`, 'image/png', bytes);
  });

  const shareTrack = useAction(async () => {
    // Lets the button show its spinner before a long track is formatted.
    await yieldToEventLoop();
    const bytes = new TextEncoder().encode(formatIgc(points));
    await shareBytes(services, `${baseName}.igc`, IGC_CONTENT_TYPE, bytes);
  });

  return (
    <>
      <Screen>
        <FlightPicture ref={pictureRef} flight={flight} points={points} />
        <Caption>
          The IGC file runs from takeoff to landing and names no pilot or wing. It is unsigned, so
          an online contest needs the original file from the pilot’s export.
        </Caption>
      </Screen>
      <Column style={styles.footer}>
        <ErrorNotice error={sharePicture.error ?? shareTrack.error} />
        <Row gap="s">
          <Button
            label="Share IGC"
            variant="secondary"
            isFlexible
            isDisabled={sharePicture.isPending}
            isPending={shareTrack.isPending}
            onPress={shareTrack.run}
          />
          <Button
            label="Share picture"
            isFlexible
            isDisabled={shareTrack.isPending}
            isPending={sharePicture.isPending}
            onPress={sharePicture.run}
          />
        </Row>
      </Column>
    </>
  );
}

export function ShareFlightScreen({ route }: StaticScreenProps<{ flightId: string }>): ReactNode {
  return (
    <TrackLoader flightId={route.params.flightId}>
      {(loadedTrack) => <ShareOptions {...loadedTrack} />}
    </TrackLoader>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
});
