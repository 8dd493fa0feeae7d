import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group } from './Group';
import { Icon } from './Icon';
import { Row } from './Row';

export type Choice<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  /** Names the whole set for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function ChoiceList<Value>({ label, choices, value, onChange }: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <Group>
        {choices.map((choice) => {
          const isChosen = choice.value === value;
          return (
            <Row
              key={choice.label}
              role="radio"
              aria-checked={isChosen}
              title={choice.label}
              trailing={<Icon name={isChosen ? 'check-circle' : 'circle'} color={isChosen ? 'tint' : 'secondaryInk'} />}
              onPress={() => onChange(choice.value)}
            />
          );
        })}
      </Group>
    </View>
  );
}
