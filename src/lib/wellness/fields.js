export const FUTURE_DATE = 'A check-in cannot be in the future.';

export const WEIGHT_RANGE = { kg: [20, 400], lb: [44.1, 881.8] };

export const WEIGHT = { label: 'Weight', units: ['kg', 'lb'], range: (unit) => WEIGHT_RANGE[unit] };
export const SLEEP = { label: 'Sleep', units: ['hours'], allowZero: true, range: [0, 24] };

export const SCORES = [1, 2, 3, 4, 5];
export const RATINGS = { mood: 'Mood', energy: 'Energy', sleepQuality: 'Sleep quality' };

export const MEASURES = ['weightKg', 'sleepHours', ...Object.keys(RATINGS)];

export const SEVERITIES = [
  { value: 1, label: 'Mild' },
  { value: 2, label: 'Moderate' },
  { value: 3, label: 'Severe' },
];

export const SYMPTOM_TAGS = [
  'Nausea',
  'Vomiting',
  'Headache',
  'Fatigue',
  'Dizziness',
  'Bloating',
  'Constipation',
  'Diarrhoea',
  'Heartburn',
  'Low appetite',
  'Joint pain',
  'Flushing',
  'Site reaction',
];
