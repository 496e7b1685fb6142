import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import App from '../App';
import { HANDOVER_MS } from '../components/useTurnToShow';
import { Phone, settled } from './phone';

jest.useFakeTimers({
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
});

const TypedPicker = ({ value, onChange }) => (
  <TextInput
    aria-label="Date and time"
    value={new Date(value).toISOString()}
    onChangeText={iso => onChange(Date.parse(iso))}
  />
);

/** The whole app, on the real store and stand-ins, with these plans stored. */
export async function renderApp(
  meals = [],
  phone = new Phone(),
  prepare = _services => {},
) {
  await phone.open(services => {
    Object.assign(services, {
      sharer: { shareText: jest.fn(), shareFile: jest.fn() },
      filePicker: { pick: jest.fn() },
      DateTimePicker: TypedPicker,
    });
    prepare(services);
  });
  for (const meal of meals) {
    await phone.add(meal);
  }
  render(<App store={phone.store} services={phone.services} />);
  await act(settled);
  return phone;
}

export async function renderPlan(meal) {
  const phone = await renderApp([meal]);
  await tap(meal.plan.name);
  return phone;
}

/** By its label or its text. The last match is the sheet's, if one is open. */
export async function tap(...names) {
  for (const name of names) {
    const labelled = screen
      .queryAllByLabelText(name)
      .filter(element => element.props.role === 'button');
    fireEvent.press(
      (labelled.length > 0 ? labelled : screen.getAllByText(name)).at(-1),
    );
    await act(settled);
    await act(() => jest.advanceTimersByTimeAsync(HANDOVER_MS));
  }
}

export const type = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

export function sees(...texts) {
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

export const seesNo = text => expect(screen.queryByText(text)).toBeNull();
