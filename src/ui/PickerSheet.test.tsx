import { screen } from '@testing-library/react-native';
import { renderWithUi } from '../../test/setup/renderWithUi';
import { PickerSheet } from './PickerSheet';

test('a long picker finds an option by a part of its label', async () => {
  const onSelect = jest.fn();
  const options = Array.from({ length: 500 }, (_, value) => ({ value, label: `Table_${value}` }));
  const { user } = await renderWithUi(
    <PickerSheet title="Table" options={options} onSelect={onSelect} onClose={jest.fn()} />,
  );

  await user.paste(screen.getByLabelText('Search'), 'table_499');
  await user.press(screen.getByRole('radio'));

  expect(onSelect).toHaveBeenCalledWith(499);
});
