import { BUILT_IN_DEFINITIONS } from '@dermomap/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ItemList } from './ItemList';
import { LiveResult } from './LiveResult';
import { useAnswers } from './useAnswers';
import { ViewInput } from './ViewSteps';

const [SALT, , FFASS] = BUILT_IN_DEFINITIONS;

function Form({ definition, given = {} }) {
  const [typed, setTyped] = useState(given);
  const answers = useAnswers(definition, typed, setTyped);
  return (
    <>
      {definition === SALT ? (
        <ViewInput answers={answers} item={SALT.items[0]} onAnswered={() => false} onSubmit={() => {}} />
      ) : (
        <ItemList answers={answers} />
      )}
      <LiveResult answers={answers} />
    </>
  );
}

it("leaves a view blank until the phone's slider is moved", () => {
  render(<Form definition={SALT} given={{ right: '20', left: '20', posterior: '10' }} />);
  expect(screen.getByText('The total appears after Vertex.')).toBeTruthy();
  fireEvent(screen.getByLabelText('Vertex slider'), 'valueChange', 50);
  expect(screen.getByLabelText('SALT 29.6 of 100')).toBeTruthy();
});

it('grades a measurement typed with a comma, and takes an answer back on a second tap', () => {
  render(<Form definition={FFASS} />);
  fireEvent.changeText(screen.getByLabelText('Frontal recession, cm'), '2,5');
  expect(screen.getByText('Grade 2 · adds 4')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Partial' }));
  expect(screen.getByText('2 of 12 answered')).toBeTruthy();
  fireEvent.press(screen.getByRole('radio', { name: 'Partial' }));
  expect(screen.getByText('1 of 12 answered')).toBeTruthy();
});
