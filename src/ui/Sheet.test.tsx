import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createContext, type ReactNode, use, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { pressAndroidBack } from '../../test/setup/pressAndroidBack';
import { renderWithUi } from '../../test/setup/renderWithUi';
import { Button } from './Button';
import { InertView } from './InertView';
import { SheetHost } from './sheet/SheetHost';
import { Sheet } from './Sheet';
import type { SheetProps } from './sheet/SheetProps';
import { Text } from './Text';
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
