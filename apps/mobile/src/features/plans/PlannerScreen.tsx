import type { Site } from '@flight-logger/contract';
import { optimiseTask } from '@flight-logger/core';
import { useHeaderHeight } from '@react-navigation/elements';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';

import type { MapPress } from '../../services/mapView';
import { NearMeNotice } from '../sites/NearMeNotice';
import { SitePickerSheet } from '../sites/SitePickerSheet';
import { ImportTaskSheet } from './ImportTaskSheet';
import { PlannerControls } from './PlannerControls';
import { PlannerHeader } from './PlannerHeader';
import { SavePlanSheet } from './SavePlanSheet';
import { addTurnpoint, moveTurnpoint } from './taskEdits';
import type { ImportedTask } from './taskImport';
import { TaskMap } from './TaskMap';
import { TaskPanel } from './TaskPanel';
import { getDefaultPlanName } from './labels';
import { TurnpointEditor } from './TurnpointEditor';
import { usePlanDraft, type PlanDraftSource } from './usePlanDraft';
import { usePlannerCamera } from './usePlannerCamera';

type PlannerParams = (PlanDraftSource & { isImporting?: boolean }) | undefined;
type SheetName = 'import' | 'save' | 'site';

export function PlannerScreen({ route: { params } }: StaticScreenProps<PlannerParams>): ReactNode {
  const { history, form, savePlan } = usePlanDraft(params);
  const { task, setTask } = history;
  const route = useMemo(() => optimiseTask(task), [task]);
  const { camera, showTask, releaseCamera } = usePlannerCamera(task);
  const headerHeight = useHeaderHeight();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const [sheet, setSheet] = useState<SheetName | undefined>(
    params?.isImporting ? 'import' : undefined,
  );
  const closeSheet = (): void => setSheet(undefined);

  function handleMapPress({ position }: MapPress): void {
    releaseCamera();
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else if (selectedIndex === undefined) {
      setTask(addTurnpoint(task, position));
    } else {
      setTask(moveTurnpoint(task, selectedIndex, position));
    }
  }

  function addSite({ lat, lon, name, altM }: Site): void {
    const extendedTask = addTurnpoint(task, { lat, lon, name, altitudeM: altM ?? undefined });
    setTask(extendedTask);
    showTask(extendedTask);
  }

  function suggestName(name = ''): void {
    if (form.getValues('name') === '') {
      form.setValue('name', name);
    }
  }

  function importTask(imported: ImportedTask): void {
    setTask(imported.task);
    showTask(imported.task);
    suggestName(imported.name);
    setSelectedIndex(undefined);
    closeSheet();
  }

  function undoEdit(): void {
    history.undoEdit();
    setSelectedIndex(undefined);
  }

  function openSaveSheet(): void {
    suggestName(getDefaultPlanName(task));
    setSheet('save');
  }

  function openPublishSheet(): void {
    form.setValue('published', true);
    openSaveSheet();
  }

  /** A pilot who backs out of publishing must not publish with the next Save. */
  function closeSaveSheet(): void {
    form.resetField('published');
    closeSheet();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}
    >
      <PlannerHeader
        title={form.getValues('name') || 'New plan'}
        history={history}
        selectedIndex={selectedIndex}
        onUndo={undoEdit}
        onImport={() => setSheet('import')}
      />
      <TaskMap
        task={task}
        route={route}
        camera={camera}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
        onPress={handleMapPress}
        onGestureStart={releaseCamera}
      />
      <TaskPanel>
        {task.turnpoints.length === 0 && (
          <NearMeNotice message="Start where you are." onPosition={() => showTask(task)} />
        )}
        {selectedIndex === undefined ? (
          <PlannerControls
            history={history}
            route={route}
            planDate={form.getValues('date')}
            onSelect={setSelectedIndex}
            onAddSite={() => setSheet('site')}
            onPublish={openPublishSheet}
            onSave={openSaveSheet}
          />
        ) : (
          <TurnpointEditor history={history} index={selectedIndex} onSelect={setSelectedIndex} />
        )}
      </TaskPanel>
      {sheet === 'site' && (
        <SitePickerSheet origin={task.turnpoints.at(-1)} onSelect={addSite} onClose={closeSheet} />
      )}
      {sheet === 'import' && <ImportTaskSheet onImport={importTask} onClose={closeSheet} />}
      {sheet === 'save' && <SavePlanSheet form={form} onSave={savePlan} onClose={closeSaveSheet} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
