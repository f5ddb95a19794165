import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createContext, type ReactNode, use, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { pressAndroidBack } from '../../test/setup/pressAndroidBack';
import { renderWithUi } from '../../test/setup/renderWithUi';
import { Button } from './Button';
import { InertView } from './InertView';
import { SheetHost } from './sheet/SheetHost';
import { PickerSheet } from './PickerSheet';
import { Sheet } from './Sheet';
import type { SheetProps } from './sheet/SheetProps';
import { Text } from './Text';
import { TextPromptSheet } from './TextPromptSheet';
import { useAndroidBack } from './useAndroidBack';
import { useCopyToClipboard } from './useCopyToClipboard';

function OpenSheet(props: Omit<SheetProps, 'onClose'>) {
  const [isOpen, setIsOpen] = useState(true);
  return <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />;
}

/** Android's Back, or VoiceOver's escape gesture. */
function performSystemBack(): Promise<unknown> {
  return Platform.OS === 'android'
    ? pressAndroidBack()
    : fireEventAsync(screen.getAllByRole('heading')[0]!, 'accessibilityEscape');
}

function getLastAnnouncement(): string | undefined {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = jest.mocked(AccessibilityInfo);
  return (Platform.OS === 'ios' ? announceForAccessibilityWithOptions : announceForAccessibility).mock.lastCall?.[0];
}

describe('Sheet', () => {
  test('its content follows the context of the component that renders it', async () => {
    const TableContext = createContext('none');
    const TableName = () => <Text>{use(TableContext)}</Text>;
    const sheet = (
      <OpenSheet title="Row">
        <TableName />
      </OpenSheet>
    );
    await renderWithUi(<TableContext value="orders">{sheet}</TableContext>);

    await screen.rerenderAsync(<TableContext value="payments">{sheet}</TableContext>);

    expect(screen.getByText('payments')).toBeOnTheScreen();
  });

  test('it hides the screen behind it from screen readers', async () => {
    await renderWithUi(
      <>
        <Text role="heading">Screen</Text>
        <OpenSheet title="Row" />
      </>,
    );

    expect(screen.getByRole('heading')).toHaveTextContent('Row');
  });

  test('going back closes only the topmost sheet', async () => {
    await renderWithUi(
      <OpenSheet title="Row">
        <OpenSheet title="Value" />
      </OpenSheet>,
    );

    await performSystemBack();

    expect(screen.getByRole('heading')).toHaveTextContent('Row');
  });

  test('going back closes it when the screen behind starts to handle Back later', async () => {
    function TableScreen({ onBack }: { onBack?: () => void }) {
      useAndroidBack(onBack);
      return <OpenSheet title="Row" />;
    }
    await renderWithUi(<TableScreen />);
    await screen.rerenderAsync(<TableScreen onBack={jest.fn()} />);

    await performSystemBack();

    expect(screen.queryByRole('heading')).toBeNull();
  });

  test('it is not announced while the lock screen covers it', async () => {
    await renderWithUi(
      <InertView isInert>
        <SheetHost>
          <OpenSheet title="Password for Orders" />
        </SheetHost>
      </InertView>,
    );

    expect(getLastAnnouncement()).not.toBe('Password for Orders');
  });

  if (Platform.OS === 'ios') {
    test('it takes the focus of VoiceOver', async () => {
      const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

      await renderWithUi(<OpenSheet title="Row" />);

      await waitFor(() => expect(sendEvent.mock.lastCall?.[1]).toBe('focus'));
    });
  }

  test('a press on the backdrop closes it', async () => {
    const { user } = await renderWithUi(<OpenSheet title="Row" />);

    await user.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

    expect(screen.queryByRole('heading')).toBeNull();
  });

  test('it ignores going back while it is not dismissible', async () => {
    await renderWithUi(<OpenSheet title="Export" isDismissible={false} />);

    await performSystemBack();

    expect(screen.getByRole('heading')).toHaveTextContent('Export');
  });

  test.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])('with unsaved changes, going back and choosing %s leaves %d sheet open', async (name, expected) => {
    const { user } = await renderWithUi(<OpenSheet title="Row" hasUnsavedChanges />);
    await performSystemBack();

    await user.press(screen.getByRole('button', { name }));

    expect(screen.queryAllByRole('heading', { name: 'Row' })).toHaveLength(expected);
  });

  test('a render error stays inside it', async () => {
    const silencedLog = jest.spyOn(console, 'error').mockImplementation();
    function BrokenContent(): ReactNode {
      throw new Error('cell is undefined');
    }

    await renderWithUi(
      <OpenSheet title="Row">
        <BrokenContent />
      </OpenSheet>,
    );
    silencedLog.mockRestore();

    expect(screen.getByText('cell is undefined')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  test('a toast over it is shown and announced', async () => {
    function CopyButton() {
      const copyToClipboard = useCopyToClipboard();
      return <Button label="Copy" onPress={() => copyToClipboard('42')} />;
    }
    const { user } = await renderWithUi(<OpenSheet title="Row" footer={<CopyButton />} />);

    await user.press(screen.getByRole('button', { name: 'Copy' }));

    expect(screen.getByRole('status')).toHaveTextContent('Copied');
    expect(getLastAnnouncement()).toBe('Copied');
  });
});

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

describe('TextPromptSheet', () => {
  async function renderPrompt(onSubmit = jest.fn()) {
    const { user } = await renderWithUi(
      <TextPromptSheet title="Rename" label="Name" onSubmit={onSubmit} onClose={jest.fn()} />,
    );
    return { user, input: screen.getByLabelText('Name') };
  }

  test('its input turns off the corrections of the keyboard', async () => {
    const { input } = await renderPrompt();

    expect(input.props).toMatchObject({ autoCapitalize: 'none', autoCorrect: false, spellCheck: false });
  });

  test('a typed quote is straightened only where the system substitutes it', async () => {
    const { user, input } = await renderPrompt();

    await user.type(input, 'it’s');

    expect(input).toHaveDisplayValue(Platform.select({ ios: "it's", default: 'it’s' }));
  });

  test('a pasted quote is kept', async () => {
    const { user, input } = await renderPrompt();
    await user.type(input, 'it');

    await user.paste(input, 'it’');

    expect(input).toHaveDisplayValue('it’');
  });

  test('the quotes in the text that an IME commits are kept', async () => {
    const { input } = await renderPrompt();

    await fireEventAsync(input, 'keyPress', { nativeEvent: { key: '“你好”' } });
    await fireEventAsync.changeText(input, '“你好”');

    expect(input).toHaveDisplayValue('“你好”');
  });

  test('an empty value is refused beside the field', async () => {
    const { user } = await renderPrompt();

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value');
  });

  test('a failed save shows the error and keeps the text', async () => {
    const { user, input } = await renderPrompt(jest.fn().mockRejectedValue(new Error('disk is full')));
    await user.paste(input, 'Revenue');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong: disk is full');
    expect(input).toHaveDisplayValue('Revenue');
  });
});
