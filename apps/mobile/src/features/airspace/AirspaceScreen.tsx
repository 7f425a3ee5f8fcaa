import { VERTICAL_MARGINS_M } from '@flight-logger/core';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../RuntimeContext';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Caption } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useFormat } from '../profile/useFormat';
import { CategorySwitches } from './CategorySwitches';
import { ImportedFilesSection } from './ImportedFilesSection';
import { NOTAM_CAVEAT } from './labels';

export function AirspaceScreen(): ReactNode {
  const { airspace, recorder, services } = useRuntime();
  const format = useFormat();
  const { isSpeechEnabled } = useStore(airspace.preferences);
  const setSpeech = useAction((isOn: boolean) =>
    airspace.preferences.setState({ isSpeechEnabled: isOn }),
  );
  // A recording releases the audio output when it ends. Without one, it would stay on.
  const releaseIdleOutput = async (): Promise<void> => {
    if (!recorder.store.getState().recording) {
      await services.varioAudio.releaseOutput();
    }
  };
  const testVoice = useAction(() =>
    Promise.all([
      services.varioAudio.playAlarm(),
      services.speech.speak('This is how airspace warnings sound.'),
    ]).finally(releaseIdleOutput),
  );
  return (
    <Screen>
      <Notice
        tone="warning"
        message={`${NOTAM_CAVEAT} The data can be incomplete or out of date, so the absence of a warning does not mean that the air is clear.`}
      />
      <ImportedFilesSection />
      <Section title="In flight">
        <RowGroup>
          <SwitchRow
            title="Speak warnings"
            subtitle="An alarm sounds either way"
            isOn={isSpeechEnabled}
            onChange={setSpeech.run}
          />
        </RowGroup>
        <ErrorNotice error={setSpeech.error} />
        {testVoice.error !== undefined && (
          <Notice
            tone="danger"
            message="The phone could not speak. Restart it, and check its text-to-speech settings."
          />
        )}
        <Button label="Test the voice" variant="secondary" icon={Volume2} onPress={testVoice.run} />
        <Caption>
          Flight levels are compared with pressure altitude. With no barometer or Bluetooth vario,
          they are compared with GPS altitude, with a margin of{' '}
          {format.altitude(VERTICAL_MARGINS_M.gpsForPressure).text}.
        </Caption>
      </Section>
      <Section title="Warn me of">
        <CategorySwitches preference="warningCategories" />
      </Section>
    </Screen>
  );
}
