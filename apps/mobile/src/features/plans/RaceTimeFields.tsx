import type { RaceSettings } from '@flight-logger/core';
import type { ReactNode } from 'react';

import { DateTimeField } from '../../ui/DateTimeField';
import { Column, Row } from '../../ui/Stack';
import { formatRaceTime, shiftRaceTime } from './raceTimes';
import type { CompetitionTask } from './taskEdits';

interface RaceTimeFieldsProps {
  task: CompetitionTask;
  /** The day whose UTC offset applies. */
  date: string;
  onChange(race: RaceSettings): void;
}

/** Organisers often postpone a start after the briefing, without a new QR code. */
export function RaceTimeFields({ task, date, onChange }: RaceTimeFieldsProps): ReactNode {
  const { race } = task;

  /** Shows the first of utcTimes, and moves all of them together. */
  function renderField(
    label: string,
    utcTimes: string[],
    onShift: (utcTimes: string[]) => void,
  ): ReactNode {
    const localTime = formatRaceTime(task, date, utcTimes[0]);
    return (
      <Column isFlexible>
        <DateTimeField
          label={label}
          mode="time"
          value={localTime}
          onChange={(selectedTime) =>
            onShift(utcTimes.map((utcTime) => shiftRaceTime(utcTime, localTime, selectedTime)))
          }
        />
      </Column>
    );
  }

  return (
    <Row>
      {renderField('Start gate', race.gateTimes, (gateTimes) => onChange({ ...race, gateTimes }))}
      {race.deadlineTime !== undefined &&
        renderField('Deadline', [race.deadlineTime], ([deadlineTime]) =>
          onChange({ ...race, deadlineTime }),
        )}
    </Row>
  );
}
