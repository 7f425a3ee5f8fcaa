import { formatShortDistance } from '@flight-logger/core';
import { useState, type ReactNode } from 'react';

import { TextField } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { useFormat } from '../profile/useFormat';
import { formatRadiusInput, getRadiusErrorMessage, parseRadiusM } from './radiusInput';

const COMMON_RADII_M = [400, 1000, 2000, 5000];

interface RadiusEntry {
  text: string;
  /** Applies while text is invalid, so that typing 20000 does not leave the radius at 2000. */
  initialRadiusM: number;
}

interface RadiusFieldProps {
  radiusM: number;
  onChange(radiusM: number): void;
}

/** An imported radius outside the planner's limits stays as it is until a valid one replaces it. */
export function RadiusField({ radiusM, onChange }: RadiusFieldProps): ReactNode {
  const { units } = useFormat();
  const [entry, setEntry] = useState<RadiusEntry>();
  const isInvalid = entry !== undefined && parseRadiusM(entry.text, units) === undefined;

  function enterText(text: string): void {
    const initialRadiusM = entry?.initialRadiusM ?? radiusM;
    setEntry({ text, initialRadiusM });
    onChange(parseRadiusM(text, units) ?? initialRadiusM);
  }

  function selectRadius(selectedRadiusM: number): void {
    setEntry(undefined);
    onChange(selectedRadiusM);
  }

  return (
    <Column gap="s">
      <TextField
        label={`Radius (${formatShortDistance(radiusM, units).unit})`}
        value={entry?.text ?? formatRadiusInput(radiusM, units)}
        errorMessage={isInvalid ? getRadiusErrorMessage(units) : undefined}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={enterText}
      />
      <SegmentedControl
        label="Common radii"
        options={COMMON_RADII_M.map((value) => ({
          value,
          label: formatShortDistance(value, units).text,
        }))}
        value={radiusM}
        onChange={selectRadius}
      />
    </Column>
  );
}
