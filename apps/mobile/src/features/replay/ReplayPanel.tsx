import { formatElapsedTime, formatLocalTime, SECOND_MS } from '@flight-logger/core';
import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ReplayFlight } from '../../services/terrainView';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { Caption } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { isPlaying } from './playback';
import { Readouts } from './Readouts';
import { useReplayTimeMs, type Player } from './usePlayer';

// Figures that change faster than this cannot be read.
const READOUT_INTERVAL_MS = 200;
const SPEED_OPTIONS = [1, 10, 50, 100].map((speed) => ({ value: speed, label: `${speed}×` }));

interface ControlProps {
  player: Player;
  timeMs: number;
}

function Scrubber({ player, timeMs }: ControlProps): ReactNode {
  const { colors } = useTheme();
  const wasPlayingRef = useRef(false);
  const { startMs, endMs } = player.range;
  // The native slider holds a 32-bit float, which cannot represent an instant in milliseconds.
  const elapsedSeconds = Math.floor((timeMs - startMs) / SECOND_MS);
  const totalSeconds = Math.ceil((endMs - startMs) / SECOND_MS);
  return (
    <Slider
      accessibilityLabel="Replay time"
      maximumValue={totalSeconds}
      step={1}
      value={elapsedSeconds}
      tapToSeek
      onSlidingStart={() => {
        wasPlayingRef.current = isPlaying(player.playback, timeMs);
        player.pausePlayback();
      }}
      onValueChange={(seconds) => {
        if (seconds !== elapsedSeconds) {
          player.setTime(startMs + seconds * SECOND_MS);
        }
      }}
      onSlidingComplete={(seconds) => {
        if (wasPlayingRef.current && seconds < totalSeconds) {
          player.startPlayback();
        }
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.textSecondary}
      thumbTintColor={colors.accent}
      style={styles.scrubber}
    />
  );
}

function PlayButton({ player, timeMs }: ControlProps): ReactNode {
  const { colors } = useTheme();
  const { label, Icon, onPress } = isPlaying(player.playback, timeMs)
    ? { label: 'Pause', Icon: Pause, onPress: player.pausePlayback }
    : { label: 'Play', Icon: Play, onPress: player.startPlayback };
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.playButton, { backgroundColor: colors.accent }]}
    >
      <Icon size={22} color={colors.onFill} fill={colors.onFill} />
    </Touchable>
  );
}

interface ReplayPanelProps {
  player: Player;
  flights: ReplayFlight[];
  utcOffsetMinutes: number;
}

export function ReplayPanel({ player, flights, utcOffsetMinutes }: ReplayPanelProps): ReactNode {
  const timeMs = useReplayTimeMs(player.playback, READOUT_INTERVAL_MS);
  const { startMs, endMs } = player.range;
  return (
    <Column gap="s" style={styles.panel}>
      <Readouts flights={flights} timeMs={timeMs} />
      <Column gap="none">
        <Scrubber player={player} timeMs={timeMs} />
        <Row style={styles.times}>
          <Caption>{formatLocalTime(timeMs, utcOffsetMinutes)} local</Caption>
          <Caption>
            {formatElapsedTime(timeMs - startMs)} of {formatElapsedTime(endMs - startMs)}
          </Caption>
        </Row>
      </Column>
      <Row>
        <PlayButton player={player} timeMs={timeMs} />
        <Column isFlexible>
          <SegmentedControl
            label="Replay speed"
            options={SPEED_OPTIONS}
            value={player.speed}
            onChange={player.setSpeed}
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  scrubber: { height: MIN_TOUCH_SIZE },
  times: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  playButton: { width: 64, alignItems: 'center', borderRadius: RADIUS.m },
});
