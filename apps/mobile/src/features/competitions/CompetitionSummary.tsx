import type { Competition } from '@flight-logger/contract';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Trophy from 'lucide-react-native/icons/trophy';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { describeScoring, describeWingClasses, formatDateRange, KIND_LABELS } from './labels';

// Longer rules start collapsed, so that they do not push the leaderboard off the screen.
const SHORT_RULES_MAX_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

function DetailLine({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="s">
      <Icon size={18} color={colors.accent} />
      <Column isFlexible>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}

function Rules({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > SHORT_RULES_MAX_LENGTH;
  return (
    <>
      <Divider />
      <Text color="textSecondary" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsed && (
        <Button label="Read all rules" variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

export function CompetitionSummary({ competition }: { competition: Competition }): ReactNode {
  const { name, kind, organiserName, rules } = competition;
  return (
    <Card>
      <Column gap="none">
        <Text role="heading" variant="figure">
          {name}
        </Text>
        <Caption>{organiserName ? `Organised by ${organiserName}` : KIND_LABELS[kind]}</Caption>
      </Column>
      <Column gap="xs">
        <DetailLine icon={Calendar} text={formatDateRange(competition)} />
        <DetailLine icon={Trophy} text={describeScoring(competition)} />
        <DetailLine icon={Wind} text={describeWingClasses(competition)} />
      </Column>
      {rules !== '' && <Rules text={rules} />}
    </Card>
  );
}
