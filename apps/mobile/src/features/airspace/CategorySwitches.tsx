import { AIRSPACE_CATEGORIES, type AirspaceCategory } from '@flight-logger/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { SPACING, useTheme } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { CATEGORY_COLORS } from './airspaceSource';
import { CATEGORY_LABELS } from './labels';

const CATEGORY_DESCRIPTIONS: Partial<Record<AirspaceCategory, string>> = {
  controlled: 'Classes A to D and control zones',
  classE: 'Visual flight needs no clearance',
  other: 'Includes classes F and G',
};

export function CategorySwitches({
  preference,
}: {
  preference: 'mapCategories' | 'warningCategories';
}): ReactNode {
  const { colors } = useTheme();
  const { preferences } = useRuntime().airspace;
  const selectedCategories = useStore(preferences)[preference];
  const setCategory = useAction((category: AirspaceCategory, isOn: boolean) => {
    const others = selectedCategories.filter((other) => other !== category);
    preferences.setState({ [preference]: isOn ? [...others, category] : others });
  });
  return (
    <>
      <RowGroup>
        {AIRSPACE_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            title={CATEGORY_LABELS[category]}
            subtitle={CATEGORY_DESCRIPTIONS[category]}
            leading={
              <View
                style={[styles.swatch, { backgroundColor: colors[CATEGORY_COLORS[category]] }]}
              />
            }
            isOn={selectedCategories.includes(category)}
            onChange={(isOn) => setCategory.run(category, isOn)}
          />
        ))}
      </RowGroup>
      <ErrorNotice error={setCategory.error} />
    </>
  );
}

const styles = StyleSheet.create({
  // A line, as on the map. An outlined square would look like an unticked checkbox.
  swatch: { width: 20, height: 5, borderRadius: SPACING.xs },
});
