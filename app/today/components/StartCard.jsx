import { useNavigation } from '@react-navigation/native';
import { FirstRunSteps } from '@/components/first-run/FirstRunSteps';
import { Card } from '@/components/ui/Card';
import { CardRow } from '@/components/ui/CardRow';
import { Text } from '@/components/ui/Text';

const vialIn = (form) => ['VialForm', { form, firstRun: true }];

const STEPS = {
  vial: {
    title: 'Start with your vial',
    text: 'Copy its label. You will see what to draw, and each dose comes off it.',
    ways: [
      ['flask-outline', 'It is a powder', 'I add water to it', vialIn('powder')],
      ['water-outline', 'It is already liquid', 'The label says mg/mL', vialIn('liquid')],
    ],
  },
  dose: {
    title: 'Now your dose',
    text: 'Your vial is saved. Type the dose that you were given to see what to draw.',
    ways: [
      [
        'add-circle-outline',
        'Enter your dose',
        'For one taken now or earlier',
        ['Log', { firstRun: true }],
      ],
      ['alarm-outline', 'Not taken yet', 'Set a reminder for it', ['ProtocolEditor']],
    ],
  },
};

/** Leads into the first run, or back to the `step` at which it was left. */
export function StartCard({ step }) {
  const navigation = useNavigation();
  const { title, text, ways } = STEPS[step];
  return (
    <Card testID="start-card">
      <Text variant="subtitle" level={2}>
        {title}
      </Text>
      <Text tone="muted">{text}</Text>
      {ways.map(([icon, way, detail, route]) => (
        <CardRow
          key={way}
          icon={icon}
          title={way}
          detail={detail}
          onPress={() => navigation.navigate(...route)}
        />
      ))}
      <FirstRunSteps current={step} />
    </Card>
  );
}
