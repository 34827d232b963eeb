import { PeptidePicker } from '@/components/peptides/PeptidePicker';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/layout';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { LEAVE_OUT } from '@/src/lib/transfer/dose-rows';
import { knownPeptides } from '@/src/lib/transfer/peptide-names';
import { ShortList } from './ShortList';

function Question({ title, choices, value, onChange }) {
  return (
    <Column gap="xs">
      <Text variant="strong">{title}</Text>
      {choices ? (
        <Chips fill label={title} options={choices} value={value} onChange={onChange} />
      ) : (
        <PeptidePicker value={value} onChange={onChange} />
      )}
    </Column>
  );
}

/** What the file cannot tell. Nothing is chosen until the user chooses it. */
export function Questions({ questions, answers, onAnswer }) {
  return questions.length ? (
    <Card title="The file does not say">
      <ShortList
        name="questions"
        items={questions}
        renderItem={({ code, title, choices }) => (
          <Question
            key={code}
            title={title}
            choices={choices}
            value={answers[code]}
            onChange={(value) => onAnswer(code, value)}
          />
        )}
      />
    </Card>
  ) : null;
}

/** Names that are neither the user's nor the library's. Each becomes a custom peptide unless changed. */
export function NewNames({ names, state, answers, onAnswer }) {
  if (!names.length) return null;
  const options = [
    { value: null, label: 'Add as a custom peptide' },
    { value: LEAVE_OUT, label: 'Leave out' },
    ...knownPeptides(state).map(({ key, name }) => ({ value: key, label: name })),
  ];
  return (
    <Card title="New names">
      <ShortList
        name="names"
        items={names}
        renderItem={({ key, name }) => (
          <Select
            key={key}
            label={name}
            options={options}
            value={answers[key] ?? null}
            onChange={(value) => onAnswer(key, value)}
          />
        )}
      />
    </Card>
  );
}
